export function createFakeReceiptChecker(..._parameters: unknown[]): undefined {
  return undefined;
}
