export function ActiveWalkBar(): null {
  return null;
}
