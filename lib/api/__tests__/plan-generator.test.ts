import { buildSampleDays } from '@/dev/sample-data/plans';
import {
  createDelayedReply,
  FakePlanServer,
  PLAN_REPLIES,
  replyWithJson,
} from '@/test/fakes/plan-server';

import { createPlanGenerator } from '../plan-generator';

const REQUEST = {
  goal: 'fitness',
  level: 3,
  previousWeekIndex: null,
  completionRate: null,
  previousThemes: [],
};
const VALID_RESULT = { days: buildSampleDays(1) };

beforeEach(() => jest.useFakeTimers());

function startRequest(...replies) {
  const server = new FakePlanServer();
  server.queueReplies(...replies);
  const controller = new AbortController();
  const generator = createPlanGenerator({ baseUrl: 'http://localhost', fetch: server.fetch });
  const result = generator.generatePlan(REQUEST, { installId: 'id', signal: controller.signal });
  return { server, controller, result };
}

test('a valid reply gives its days and leaves no timer', async () => {
  const { result } = startRequest();

  expect(await result).toEqual(VALID_RESULT);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['an invalid plan', PLAN_REPLIES.invalid],
  ['HTML', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['an empty body', () => new Response(null, { status: 204 })],
])('%s is retried with the same request', async (_, reply) => {
  const { server, result } = startRequest(reply);

  expect(await result).toEqual(VALID_RESULT);
  expect(server.requests.map(({ body }) => body)).toEqual([REQUEST, REQUEST]);
});

test('a second invalid reply is a failure', async () => {
  const { server, result } = startRequest(PLAN_REPLIES.invalid, PLAN_REPLIES.invalid);

  expect(await result).toEqual({ failure: 'invalid-reply' });
  expect(server.requests).toHaveLength(2);
});

test.each([
  [413, 'error-status'],
  [422, 'error-status'],
  [429, 'rate-limited'],
  [500, 'error-status'],
  [502, 'error-status'],
  [503, 'error-status'],
  [504, 'error-status'],
])('status %i fails as %s without a retry', async (status, failure) => {
  const { server, result } = startRequest(() => replyWithJson({ code: 'any' }, status));

  expect(await result).toEqual({ failure });
  expect(server.requests).toHaveLength(1);
});

test('a network error fails without a retry', async () => {
  const { server, result } = startRequest(PLAN_REPLIES.networkError);

  expect(await result).toEqual({ failure: 'no-reply' });
  expect(server.requests).toHaveLength(1);
});

test.each([
  [19_999, VALID_RESULT],
  [20_001, { failure: 'no-reply' }],
])('the 20 s timeout applies to a reply after %i ms', async (delayMs, expectedResult) => {
  const { server, result } = startRequest(createDelayedReply(delayMs));

  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await result).toEqual(expectedResult);
  expect(server.requests).toHaveLength(1);
});

test('the signal cancels a request in progress', async () => {
  const { controller, result } = startRequest(createDelayedReply(5000));
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(await result).toEqual({ failure: 'no-reply' });
});
