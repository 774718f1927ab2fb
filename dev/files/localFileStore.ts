export function createLocalFileStore(..._parameters: unknown[]): undefined {
  return undefined;
}
