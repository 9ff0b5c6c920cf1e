export const LOCALE = { languageTag: 'en-GB', uses24HourClock: true };

export const SNAPSHOT = {
  date: '2027-01-10',
  takenAtMs: new Date('2027-01-10T23:50').getTime(),
  style: 'full',
  units: 'metric',
  stepGoal: 10_000,
  steps: 8380,
  distanceM: 5000,
  kcal: 335.2,
};
