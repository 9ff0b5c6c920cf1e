export function WalkRecoveryDialog(): null {
  return null;
}
