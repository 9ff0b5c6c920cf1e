export function FakeAdBanner(): null {
  return null;
}
