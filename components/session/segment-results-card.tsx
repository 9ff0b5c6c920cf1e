export function SegmentResultsCard(_props: { walkId: string }): null {
  return null;
}
