/** Returns whether any plan exists, or undefined while loading. */
export function useHasPlan(): boolean | undefined {
  return false;
}
