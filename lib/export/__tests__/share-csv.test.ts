import { createIdleRuntime, readFixture, restoreContent } from '@/test/backup-helpers';
import { setTimeZone } from '@/test/time-zone';

import { updateProfile } from '../../database/repositories/profile';
import { walks } from '../../database/schema/walks';
import { shareCsv } from '../share-csv';

let app;
beforeEach(async () => {
  app = await createIdleRuntime();
  await restoreContent(app, readFixture());
});

async function exportLines(kind) {
  await shareCsv(app.runtime, kind);
  return app.phone.files.sharedFiles.at(-1).text.trim().split('\r\n');
}

test.each([
  [
    'days',
    'Date,Steps,Distance (km),Calories (kcal),Active time (min),Step goal',
    '2027-01-09,4000,2.82,160,40,8000',
  ],
  [
    'walks',
    'Date,Start time,Type,Duration (min),Steps,Distance (km),Calories (kcal),Plan session',
    '2027-01-09,09:00,session,15,1700,1.25,61,"Café loop, easy"',
  ],
  ['water', 'Date,Time,Amount (ml)', '2027-01-09,08:00,250'],
  ['weight', 'Date,Weight (kg),BMI', '2027-01-09,70,24.2'],
])('%s are exported with their units', async (kind, ...expected) => {
  expect((await exportLines(kind)).slice(0, 2)).toEqual(expected);
});

test('imperial units are converted', async () => {
  await app.runtime.database.write((session) => updateProfile(session, { units: 'imperial' }));

  expect(await exportLines('weight')).toEqual(['Date,Weight (lb),BMI', '2027-01-09,154.3,24.2']);
});

test("times are in the phone's time zone", async () => {
  setTimeZone('Asia/Tokyo');

  expect((await exportLines('walks'))[1]).toMatch(/^2027-01-09,18:00,/);
});

test('a walk in progress is not exported, and no file is shared without rows', async () => {
  await app.runtime.database.write((session) => session.update(walks).set({ status: 'recording' }));

  expect(await shareCsv(app.runtime, 'walks')).toBe(false);
  expect(app.phone.files.sharedFiles).toEqual([]);
});
