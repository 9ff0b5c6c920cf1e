import type { NumberFormatter } from './number-formatter';

export interface DurationFormatter {
  /** "24:18" or "1:04:18". Rounds down, and shows a negative `durationSec` as "0:00". */
  formatTimer(durationSec: number): string;
  /** "24 minutes 18 seconds". */
  formatSpokenTimer(durationSec: number): string;
  /** "36 min", "2 h" or "2 h 5 min". */
  formatMinutes(minuteCount: number): string;
  /** "2 hours 5 minutes". */
  formatSpokenMinutes(minuteCount: number): string;
}

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function createDurationFormatter(numbers: NumberFormatter): DurationFormatter {
  const { formatNumber, formatCount } = numbers;
  const localeZero = formatNumber(0);

  function formatTwoDigits(value: number): string {
    return formatNumber(value).padStart(2, localeZero);
  }

  function formatTimer(durationSec: number): string {
    const { hours, minutes, seconds } = splitDuration(durationSec);
    if (hours === 0) return `${formatNumber(minutes)}:${formatTwoDigits(seconds)}`;
    return `${formatNumber(hours)}:${formatTwoDigits(minutes)}:${formatTwoDigits(seconds)}`;
  }

  function formatMinutes(minuteCount: number): string {
    const { hours, minutes } = splitDuration(Math.round(minuteCount) * 60);
    if (hours === 0) return `${formatNumber(minutes)} min`;
    if (minutes === 0) return `${formatNumber(hours)} h`;
    return `${formatNumber(hours)} h ${formatNumber(minutes)} min`;
  }

  function formatSpokenDuration(durationSec: number, nounForZero: string): string {
    const { hours, minutes, seconds } = splitDuration(durationSec);
    const phrases = Object.entries({ hour: hours, minute: minutes, second: seconds })
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun));
    return phrases.length > 0 ? phrases.join(' ') : formatCount(0, nounForZero);
  }

  return {
    formatTimer,
    formatMinutes,
    formatSpokenTimer: (durationSec) => formatSpokenDuration(durationSec, 'second'),
    formatSpokenMinutes: (minuteCount) =>
      formatSpokenDuration(Math.round(minuteCount) * 60, 'minute'),
  };
}
