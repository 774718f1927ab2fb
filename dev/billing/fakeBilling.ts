export function createFakeBilling(..._parameters: unknown[]): undefined {
  return undefined;
}
