import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { createMemoryConnection } from '@/test/fakes/memory-connection';
import { openTestDatabase } from '@/test/test-phone';

import { migrateDatabase, NewerDatabaseError } from '../migrate';
import { findProfile, getProfile, insertProfile, updateProfile } from '../repositories/profile';
import { planDays } from '../schema/plans';
import { profiles } from '../schema/profile';
import { waterEntries } from '../schema/water';

async function insertProfileThenFail(session) {
  await insertProfile(session, SAMPLE_PROFILE);
  throw new Error('interrupted');
}

describe('Database', () => {
  test('rolls back a write that throws', async () => {
    const database = await openTestDatabase();

    await expect(database.write(insertProfileThenFail)).rejects.toThrow('interrupted');

    expect(await database.read(findProfile)).toBeNull();
  });

  test('hides an uncommitted write from a concurrent read', async () => {
    const database = await openTestDatabase();

    const [, readResult] = await Promise.allSettled([
      database.write(insertProfileThenFail),
      database.read(findProfile),
    ]);

    expect(readResult.value).toBeNull();
  });

  test('serializes concurrent read-modify-write transactions', async () => {
    const database = await openTestDatabase();
    await database.write((session) => insertProfile(session, SAMPLE_PROFILE));
    const incrementGoal = async (session) =>
      updateProfile(session, { stepGoal: (await getProfile(session)).stepGoal + 1 });

    await Promise.all(Array.from({ length: 20 }, () => database.write(incrementGoal)));

    expect((await database.read(getProfile)).stepGoal).toBe(8020);
  });

  test('enforces foreign keys', async () => {
    const database = await openTestDatabase();
    const orphan = {
      id: 'day',
      planId: 'missing',
      dayNumber: 1,
      theme: 'Hills',
      status: 'pending',
    };

    const write = database.write((session) => session.insert(planDays).values(orphan));

    await expect(write).rejects.toHaveProperty('cause.message', 'FOREIGN KEY constraint failed');
  });

  test('notifies only the watchers of a written table', async () => {
    const database = await openTestDatabase();
    const notifiedNames = [];
    database.watchTables([profiles], () => notifiedNames.push('profiles'));
    database.watchTables([waterEntries], () => notifiedNames.push('water'));

    await database.write((session) => insertProfile(session, SAMPLE_PROFILE));

    expect(notifiedNames).toEqual(['profiles']);
  });
});

describe('migrateDatabase', () => {
  const CREATE_NOTES = "CREATE TABLE notes (body); INSERT INTO notes VALUES ('kept');";

  test('applies only the new migrations and keeps existing rows', async () => {
    const connection = createMemoryConnection(globalThis.SQL);
    await migrateDatabase(connection, [CREATE_NOTES]);

    await migrateDatabase(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD rank DEFAULT 1']);

    expect(await connection.query('SELECT * FROM notes', [])).toEqual([['kept', 1]]);
  });

  test('leaves no part of a failed migration', async () => {
    const connection = createMemoryConnection(globalThis.SQL);

    const migration = migrateDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; INVALID']);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await connection.query('SELECT * FROM notes', [])).toEqual([['kept']]);
  });

  test('rejects a database from a later version', async () => {
    const connection = createMemoryConnection(globalThis.SQL);
    await connection.execute('PRAGMA user_version = 2');

    await expect(migrateDatabase(connection, [CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);
  });
});
