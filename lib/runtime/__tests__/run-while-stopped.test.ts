import { runWhileStopped } from '../run-while-stopped';

let calls;
const runtime = {
  start: async () => void calls.push('start'),
  stop: async () => void calls.push('stop'),
};
beforeEach(() => {
  calls = [];
});

test('the runtime starts again after an operation that rejects', async () => {
  const result = runWhileStopped(runtime, () => Promise.reject(new Error('Disk full')));

  await expect(result).rejects.toThrow('Disk full');
  expect(calls).toEqual(['stop', 'start']);
});

test('concurrent operations never start a running runtime', async () => {
  await Promise.all([
    runWhileStopped(runtime, async () => calls.push('erase')),
    runWhileStopped(runtime, async () => calls.push('restore')),
  ]);

  expect(calls).toEqual(['stop', 'erase', 'start', 'stop', 'restore', 'start']);
});
