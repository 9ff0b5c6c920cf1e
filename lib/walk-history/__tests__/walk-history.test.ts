import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { insertProfile } from '@/lib/database/repositories/profile';
import { findWalkMonth } from '@/lib/database/repositories/walk-history';
import { openTestDatabase } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';
import { insertStraightWalk } from '@/test/walks';

import { loadWalkSummary } from '../load-walk-summary';

async function openDatabaseWithWalks(walks) {
  const database = await openTestDatabase();
  await database.write(async (session) => {
    await insertProfile(session, SAMPLE_PROFILE);
    for (const walk of walks) await insertStraightWalk(session, walk);
  });
  return database;
}

describe('findWalkMonth', () => {
  async function listIdsByMonth(database, type = null, beforeMs = Number.MAX_SAFE_INTEGER) {
    const month = await database.read((session) => findWalkMonth(session, beforeMs, type));
    if (!month) return [];
    const ids = month.walks.map((walk) => walk.id);
    return [ids, ...(await listIdsByMonth(database, type, month.startMs))];
  }

  test('pages through local months, newest first, skipping empty ones', async () => {
    setTimeZone('Pacific/Auckland');
    const starts = ['2026-09-05T10:00', '2026-12-31T23:00', '2027-01-01T00:30', '2027-01-09T08:00'];
    const database = await openDatabaseWithWalks(starts.map((start) => ({ start })));

    expect(await listIdsByMonth(database)).toEqual([
      ['2027-01-09T08:00', '2027-01-01T00:30'],
      ['2026-12-31T23:00'],
      ['2026-09-05T10:00'],
    ]);
  });

  test('filters by type', async () => {
    const database = await openDatabaseWithWalks([
      { id: 'run', start: '2026-12-01T10:00', type: 'run' },
      { id: 'walk', start: '2027-01-01T10:00' },
    ]);

    expect(await listIdsByMonth(database, 'run')).toEqual([['run']]);
  });
});

test.each([
  ['farther', { distanceM: 2500, durationSec: 2000 }, 'longest'],
  ['shorter and faster', { distanceM: 1500, durationSec: 1000 }, 'fastest'],
  ['faster but under 1 km', { distanceM: 900, durationSec: 500 }, null],
  ['shorter and slower', { distanceM: 1500, durationSec: 1500 }, null],
  ['identical', {}, null],
  ['of another kind', { type: 'hike', distanceM: 500 }, 'first'],
])('the personal best of a later walk that is %s', async (_, walk, expected) => {
  const database = await openDatabaseWithWalks([
    { start: '2027-01-01T10:00', distanceM: 2000, durationSec: 1500 },
    { start: '2027-01-02T10:00', id: 'compared', ...walk },
    { start: '2027-01-03T10:00', distanceM: 9000, durationSec: 3000 },
  ]);

  const summary = await database.read((session) => loadWalkSummary(session, 'compared'));

  expect(summary.personalBest).toBe(expected);
});
