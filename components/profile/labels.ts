import type { UnitSystem } from '@/domain/locale';
import type { Sex } from '@/domain/profile';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = {
  metric: 'Metric',
  imperial: 'Imperial',
};
