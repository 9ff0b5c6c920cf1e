import fc from 'fast-check';

import { setTimeZone } from '@/test/time-zone';

import { toClockTime } from '../../clock-time';
import { toDateKey } from '../../date-keys';
import { createFormatter } from '../../format/formatter';
import { planNotifications } from '../plan-notifications';
import { DEFAULT_REMINDERS, REMINDER_INTERVALS_MIN } from '../reminder';
import { listReminderTimes } from '../reminder-times';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, 'metric');
const { walk, progress, water, weighin } = DEFAULT_REMINDERS;
const SESSION_NOTIFICATION_COUNT = 3;

function planAt(localTime, changes) {
  const state = { steps: 0, stepGoal: 8000, isWaterGoalMet: false, ...changes };
  return planNotifications(state, new Date(localTime).getTime(), formatter);
}

function formatTime(hour, minute) {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

function getTriggerTime({ trigger }) {
  return trigger.type === 'once'
    ? toClockTime(trigger.atMs)
    : formatTime(trigger.hour, trigger.minute);
}

function listTimesOn(date, notifications) {
  return notifications
    .filter(({ trigger }) => trigger.type !== 'once' || toDateKey(trigger.atMs) === date)
    .map(getTriggerTime)
    .sort();
}

describe('listReminderTimes', () => {
  it('includes both ends of the waking hours', () => {
    expect(listReminderTimes({ ...water, endTime: '12:00' })).toEqual(['08:00', '10:00', '12:00']);
  });

  it('stops before an end that is not on the interval', () => {
    expect(listReminderTimes({ ...water, endTime: '11:59' })).toEqual(['08:00', '10:00']);
  });

  it('continues past midnight', () => {
    const times = listReminderTimes({ ...water, time: '21:30', endTime: '02:00' });
    expect(times).toEqual(['21:30', '23:30', '01:30']);
  });
});

describe('planNotifications', () => {
  it('uses only repeating triggers while no goal is met', () => {
    const notifications = planAt('2027-01-10T15:00', { reminders: [walk, weighin] });
    expect(notifications.map(({ trigger }) => trigger)).toEqual([
      { type: 'daily', hour: 18, minute: 0 },
      { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
    ]);
  });

  it('moves the nudge to the following days once the step goal is met', () => {
    const notifications = planAt('2027-01-10T15:00', { reminders: [walk], steps: 8000 });
    expect(listTimesOn('2027-01-10', notifications)).toEqual([]);
    expect(listTimesOn('2027-01-11', notifications)).toEqual(['18:00']);
    expect(notifications).toHaveLength(60);
  });

  it('keeps the weigh-in when both goals are met', () => {
    const state = { reminders: [weighin], steps: 8000, isWaterGoalMet: true };
    expect(planAt('2027-01-11T07:00', state)).toMatchObject([{ trigger: { type: 'weekly' } }]);
  });

  it('keeps water reminders when only the step goal is met', () => {
    const notifications = planAt('2027-01-10T15:00', { reminders: [water], steps: 8000 });
    expect(listTimesOn('2027-01-10', notifications)).toEqual(listReminderTimes(water));
  });

  it('states the count and its time in the next progress update only', () => {
    const notifications = planAt('2027-01-10T15:05', { reminders: [progress], steps: 4200 });
    expect(notifications.filter(({ title, body }) => /\d/.test(title + body))).toMatchObject([
      {
        title: '4,200 steps as of 15:05',
        body: 'That left 3,800 to go. Keep it up!',
        trigger: { type: 'once', atMs: new Date('2027-01-10T16:00').getTime() },
      },
    ]);
  });

  it('omits a one-time reminder at a time that daylight saving skips', () => {
    setTimeZone('America/New_York');
    const nightShift = { ...water, time: '22:30', endTime: '02:30' };
    const notifications = planAt('2027-03-13T00:00', {
      reminders: [nightShift],
      isWaterGoalMet: true,
    });
    expect(listTimesOn('2027-03-14', notifications)).toEqual(['00:30', '22:30']);
  });
});

describe('planNotifications for any settings', () => {
  const clockTime = fc
    .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom(0, 1, 30, 59))
    .map(([hour, minute]) => formatTime(hour, minute));
  const hours = {
    time: clockTime,
    endTime: clockTime,
    intervalMin: fc.constantFrom(...REMINDER_INTERVALS_MIN),
  };
  const changeReminder = (reminder, fields) =>
    fc.record(fields).map((changes) => ({ ...reminder, ...changes }));
  const scenario = fc.record({
    timeZone: fc.constantFrom('UTC', 'America/New_York', 'Europe/London', 'Australia/Lord_Howe'),
    // These dates precede the clock changes of those zones.
    date: fc.constantFrom('2027-03-13', '2027-03-27', '2027-10-02', '2027-10-30', '2027-11-06'),
    time: clockTime,
    steps: fc.constantFrom(0, 4000, 9000),
    isWaterGoalMet: fc.boolean(),
    reminders: fc
      .tuple(
        changeReminder(water, hours),
        changeReminder(progress, hours),
        changeReminder(walk, { time: clockTime }),
        changeReminder(weighin, { time: clockTime }),
      )
      .chain((reminders) => fc.subarray(reminders, { minLength: 1 })),
  });

  function assertProperty(check) {
    fc.assert(
      fc.property(scenario, ({ timeZone, date, time, ...state }) => {
        setTimeZone(timeZone);
        check(planAt(`${date}T${time}`, state), { date, ...state });
      }),
      { numRuns: 200 },
    );
  }

  it('leaves fewer than 64 pending, with those of a session', () => {
    assertProperty((notifications) => {
      expect(notifications.length + SESSION_NOTIFICATION_COUNT).toBeLessThan(64);
    });
  });

  it('gives every notification its own id', () => {
    assertProperty((notifications) => {
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
    });
  });

  it('has no water reminder outside waking hours', () => {
    assertProperty((notifications, { reminders }) => {
      const { time: start, endTime: end } = reminders.find(({ kind }) => kind === 'water') ?? water;
      const isAwake = (time) =>
        start <= end ? start <= time && time <= end : start <= time || time <= end;
      const waterTimes = notifications.filter(({ path }) => path === '/water').map(getTriggerTime);
      expect(waterTimes.filter((time) => !isAwake(time))).toEqual([]);
    });
  });

  it('never states a count on a later day', () => {
    assertProperty((notifications, { date }) => {
      const withCount = notifications.filter(({ title }) => /\d/.test(title));
      const isToday = ({ trigger }) => trigger.type === 'once' && toDateKey(trigger.atMs) === date;
      expect(withCount.every(isToday)).toBe(true);
    });
  });

  it('covers all of tomorrow with the densest settings', () => {
    const hourly = { time: '00:30', endTime: '23:30', intervalMin: 60 };
    const reminders = [{ ...water, ...hourly }, { ...progress, ...hourly }, walk, weighin];
    const notifications = planAt('2027-01-10T00:00', {
      reminders,
      steps: 9000,
      isWaterGoalMet: true,
    });
    expect(notifications).toHaveLength(50);
    expect(listTimesOn('2027-01-11', notifications)).toHaveLength(50);
  });
});
