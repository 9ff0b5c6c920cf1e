import type { Formatter } from '../format/formatter';
import { SEGMENT_LABELS } from '../plans/labels';
import type { Cue } from './cue-schedule';
import { type Effort, type EffortReading, rateEffort } from './effort';
import type { SessionPosition } from './timeline';

const ENCOURAGEMENTS = [
  'Nice and steady.',
  'You’re doing well.',
  'Good rhythm. Keep it going.',
  'Looking strong.',
  'That’s it. Stay relaxed.',
  'Great work. Every step counts.',
  'Keep it up.',
] as const;
/** Every fifth pace check also gives the time that is left. */
const TIME_REMINDER_INTERVAL = 5;

/** Returns the words of `cue`, or null when the coach stays silent because the walker is stopped. */
export function composeCueText(
  cue: Cue,
  reading: EffortReading,
  formatter: Formatter,
): string | null {
  if (cue.type === 'completion') return 'Session complete. Well done.';
  const { position, key } = cue;
  const effort = rateEffort(reading, position.segment.targetPaceSecPerKm);
  if (cue.type === 'segment') return composeAnnouncement(position, effort, formatter);
  if (effort.verdict === 'stopped') return null;

  const feedback = composeFeedback(effort, key.checkIndex, formatter);
  return key.checkIndex % TIME_REMINDER_INTERVAL === 0
    ? `${feedback} ${formatSpokenTimeLeft(position, formatter)} to go.`
    : feedback;
}

/** "11 minutes 42 seconds per kilometre" or "116 steps a minute". */
export function formatSpokenRate(
  basis: Effort['basis'],
  value: number,
  formatter: Formatter,
): string {
  return basis === 'pace'
    ? formatter.formatSpokenPace(value)
    : `${formatter.formatNumber(value)} steps a minute`;
}

function composeAnnouncement(
  position: SessionPosition,
  { basis, target }: Effort,
  formatter: Formatter,
): string {
  const { kind, cue } = position.segment;
  const timeLeft = formatSpokenTimeLeft(position, formatter);
  const spokenTarget = formatSpokenRate(basis, target, formatter);
  return `${SEGMENT_LABELS[kind]}, ${timeLeft} to go. Aim for ${spokenTarget}. ${cue}`;
}

function composeFeedback(
  { basis, actual, target, verdict }: Effort,
  checkIndex: number,
  formatter: Formatter,
): string {
  const encouragement = ENCOURAGEMENTS[(checkIndex - 1) % ENCOURAGEMENTS.length];
  if (actual === null) return `${encouragement}`;
  const report = `You’re at ${formatSpokenRate(basis, actual, formatter)}.`;
  if (verdict === 'onPace') return `${encouragement} ${report}`;
  const correction = verdict === 'slow' ? 'Pick up the pace.' : 'Ease off a little.';
  return `${correction} ${report} Aim for ${formatSpokenRate(basis, target, formatter)}.`;
}

function formatSpokenTimeLeft({ remainingSec }: SessionPosition, formatter: Formatter): string {
  return remainingSec < 60
    ? formatter.formatSpokenTimer(remainingSec)
    : formatter.formatSpokenMinutes(remainingSec / 60);
}
