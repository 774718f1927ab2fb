export function useOverdueTaskCount(): number {
  return 0;
}
