export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}
