export function WeightTile(): null {
  return null;
}
