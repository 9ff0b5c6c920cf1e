import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { findDay } from '@/lib/database/repositories/days';
import { findWalk } from '@/lib/database/repositories/walks';
import { startRuntime } from '@/lib/runtime/runtime';
import { createTestPhone, killRuntime } from '@/test/test-phone';

import { loadWalkTrack } from '../load-walk-track';

/**
 * The real runtime on a simulated phone, with a walker who carries it. By default no timer runs
 * during `walk`, which is faster: its fixes and steps alone drive the recorder.
 */
export async function createHarness({ runsTimers = false, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  const walker = new SimulatedWalker(phone, runsTimers ? jest.advanceTimersByTimeAsync : undefined);
  const harness = {
    phone,
    runtime: await startRuntime(phone),
    get recorder() {
      return harness.runtime.walkRecorder;
    },
    get state() {
      return harness.recorder.store.getState();
    },
    startWalk: (options = {}) => harness.recorder.startWalk({ type: 'walk', ...options }),
    async walk(durationSec, leg = {}) {
      await walker.walk({ durationSec, ...leg });
      await harness.wait(0);
    },
    wait: (durationSec) => jest.advanceTimersByTimeAsync(durationSec * 1000),
    async setForeground(isForeground) {
      phone.lifecycle.setForeground(isForeground);
      await harness.wait(0);
    },
    /** Takes steps while the process is suspended: the clock moves, and no timer runs. */
    walkWhileSuspended(minuteCount, stepsPerMinute = 110) {
      for (let minute = 0; minute < minuteCount; minute += 1) {
        phone.clock.advance(60_000);
        phone.stepSensor.addSteps(stepsPerMinute);
      }
    },
    kill: () => killRuntime(phone, harness.runtime),
    async launch({ isForeground = true } = {}) {
      phone.lifecycle.setForeground(isForeground);
      harness.runtime = await startRuntime(phone);
      await harness.wait(0);
    },
    async finish(options) {
      const walkId = await harness.recorder.finishWalk(options);
      await harness.wait(0);
      return harness.readWalk(walkId);
    },
    readWalk: (walkId) =>
      harness.runtime.database.read(async (session) => {
        const walk = await findWalk(session, walkId);
        return walk && { ...walk, ...(await loadWalkTrack(session, walk)) };
      }),
    readDay: (date = '2027-01-10') =>
      harness.runtime.database.read((session) => findDay(session, date)),
    async countRows(tableName) {
      const [[rowCount]] = await phone.connection.query(`select count(*) from ${tableName}`, []);
      return rowCount;
    },
  };
  await harness.wait(0);
  return harness;
}
