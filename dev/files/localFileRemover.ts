export function createLocalFileRemover(..._parameters: unknown[]): undefined {
  return undefined;
}
