export function createFakeStoreFunctions(..._parameters: unknown[]): object {
  return {};
}
