/** Returns a warm-up, a main set and a cool-down whose ids are their kinds. */
export function buildSegments(durationsSec = [300, 1200, 300]) {
  return ['warmup', 'main', 'cooldown'].map((kind, order) => ({
    id: kind,
    planDayId: 'day',
    kind,
    order,
    durationSec: durationsSec[order],
    targetPaceSecPerKm: kind === 'main' ? 720 : 830,
    cue: `The ${kind} cue.`,
  }));
}
