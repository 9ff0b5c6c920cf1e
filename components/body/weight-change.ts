import type { IconName } from '@/components/ui/icon';
import type { Formatter } from '@/domain/format/formatter';

interface WeightChangeText {
  icon: IconName;
  /** "2.4 kg" or "No change", to follow `icon`. */
  label: string;
  /** "Down 2.4 kg" or "No change", for use without the icon. */
  sentence: string;
}

/** The wording is neutral, because a lower weight is not every walker's aim. */
export function describeWeightChange(changeKg: number, formatter: Formatter): WeightChangeText {
  if (changeKg === 0) return { icon: 'remove', label: 'No change', sentence: 'No change' };
  const label = formatter.formatMetric('weight', Math.abs(changeKg));
  return changeKg < 0
    ? { icon: 'arrow-down', label, sentence: `Down ${label}` }
    : { icon: 'arrow-up', label, sentence: `Up ${label}` };
}
