export function WaterTile(): null {
  return null;
}
