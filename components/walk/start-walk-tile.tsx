export function StartWalkTile(): null {
  return null;
}
