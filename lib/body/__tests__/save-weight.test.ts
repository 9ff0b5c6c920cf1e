import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { getProfile, insertProfile } from '@/lib/database/repositories/profile';
import { listLatestWeightEntries, updateBmiSince } from '@/lib/database/repositories/weight';
import { openTestDatabase } from '@/test/test-phone';

import { deleteWeight, saveWeight } from '../save-weight';

const TODAY = '2027-01-10';
let database;

const save = (id, date, kg) =>
  database.write((session) => saveWeight(session, { id, date, kg }, TODAY));
const remove = (id) => database.write((session) => deleteWeight(session, id, TODAY));
const listEntries = () => database.read((session) => listLatestWeightEntries(session, 10));
const getProfileKg = async () => (await database.read(getProfile)).weightKg;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((session) => insertProfile(session, SAMPLE_PROFILE));
  await save('first', '2027-01-05', 70);
});

test('an entry stores its BMI', async () => {
  expect(await listEntries()).toEqual([{ id: 'first', date: '2027-01-05', kg: 70, bmi: 24.2 }]);
});

test('a second weight on a date replaces the first', async () => {
  await save('second', '2027-01-05', 71);

  expect(await listEntries()).toMatchObject([{ id: 'second', kg: 71 }]);
});

test('a future date is rejected', async () => {
  await expect(save('second', '2027-01-11', 71)).rejects.toThrow('2027-01-11 is after today');
});

test('the latest entry becomes the profile weight', async () => {
  await save('second', TODAY, 68);

  expect(await getProfileKg()).toBe(68);
});

test('an earlier entry leaves the profile weight unchanged', async () => {
  await save('second', '2027-01-01', 75);

  expect(await getProfileKg()).toBe(70);
});

test('moving the latest entry before another makes that one the profile weight', async () => {
  await save('second', TODAY, 68);

  await save('second', '2027-01-01', 68);

  expect(await getProfileKg()).toBe(70);
});

test('deleting the latest entry returns the profile to the one before', async () => {
  await save('second', TODAY, 68);

  await remove('second');

  expect(await getProfileKg()).toBe(70);
});

test('the only entry cannot be deleted', async () => {
  await expect(remove('first')).rejects.toThrow('at least one row');

  expect(await listEntries()).toHaveLength(1);
});

test('a new height changes the BMI of today only', async () => {
  await save('second', TODAY, 70);

  await database.write((session) => updateBmiSince(session, TODAY, 180));

  expect((await listEntries()).map((entry) => entry.bmi)).toEqual([21.6, 24.2]);
});
