import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runBackgroundRefresh } from '../../../background/run-background-refresh';
import { registerRefreshTask } from '../refresh-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('../../../background/run-background-refresh');

const loadRuntime = jest.fn();

function registerTask() {
  registerRefreshTask(loadRuntime);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask };
}

it('registers the defined task with the shortest interval', () => {
  const { taskName } = registerTask();
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('runs the refresh and reports success', async () => {
  expect(await registerTask().executeTask()).toBe(BackgroundTaskResult.Success);
  expect(runBackgroundRefresh).toHaveBeenCalledWith(loadRuntime);
});

it('reports a failed refresh to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  runBackgroundRefresh.mockRejectedValueOnce(new Error('unable to open database file'));
  expect(await registerTask().executeTask()).toBe(BackgroundTaskResult.Failed);
});
