export const METRICS = [
  'steps',
  'distance',
  'calories',
  'water',
  'weight',
  'activeMinutes',
] as const;
export type Metric = (typeof METRICS)[number];
