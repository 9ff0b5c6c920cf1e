import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { readPhoneLocale } from '../phone-locale';
import { phoneLifecycle, phoneNetwork } from '../phone-system';
import { openSqliteConnection } from '../sqlite-connection';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the lifecycle reports each foreground transition once and ignores "inactive"', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  phoneLifecycle.watchForeground(listener);
  const [, emitStatus] = addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(emitStatus);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [{ type: 'WIFI', isConnected: true }, true],
  [{ type: 'NONE', isConnected: false }, false],
  [{}, true],
])('the network state %j is online: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await phoneNetwork.isOnline()).toBe(expected);
});

test.each([
  ['en-US', 'us', 1, { defaultUnits: 'imperial', firstWeekday: 0 }],
  ['de-DE', 'metric', 2, { defaultUnits: 'metric', firstWeekday: 1 }],
  ['ar-EG', 'metric', 7, { defaultUnits: 'metric', firstWeekday: 6 }],
  ['en', null, null, { defaultUnits: 'metric', firstWeekday: 1 }],
])('the locale %s sets units and week start', (languageTag, system, firstWeekday, expected) => {
  getLocales.mockReturnValue([{ languageTag, measurementSystem: system }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: true }]);

  expect(readPhoneLocale()).toMatchObject(expected);
});

describe('the SQLite connection', () => {
  async function openWithStatement(executeForRawResultAsync) {
    const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    return { statement, connection: await openSqliteConnection() };
  }

  test('binds parameters and returns raw rows', async () => {
    const { connection } = await openWithStatement(async (parameters) => ({
      getAllAsync: async () => [parameters],
    }));

    expect(await connection.query('select ?, ?', [1, 'two'])).toEqual([[1, 'two']]);
  });

  test('finalizes a statement that fails', async () => {
    const { statement, connection } = await openWithStatement(async () => {
      throw new Error('database or disk is full');
    });

    await expect(connection.query('insert', [])).rejects.toThrow('disk is full');
    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});
