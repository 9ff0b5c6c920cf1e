import { buildSampleDays } from '@/dev/sample-data/plans';

/** Replies for `FakePlanServer.queueReplies`. Each takes the request's body and abort signal. */
export const PLAN_REPLIES = {
  valid: (body) => replyWithJson({ days: buildSampleDays((body.previousWeekIndex ?? 0) + 1) }),
  invalid: () => replyWithJson({ days: buildSampleDays(1).slice(0, 6) }),
  error: () => replyWithJson({ code: 'coach_failed', message: 'The coach refused.' }, 502),
  networkError: () => Promise.reject(new TypeError('Network request failed')),
};

export function replyWithJson(body, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

/** Returns a valid reply that arrives after `delayMs`, unless the request is aborted first. */
export function createDelayedReply(delayMs) {
  return (body, signal) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve(PLAN_REPLIES.valid(body)), delayMs);
      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        reject(new Error('The request was aborted'));
      });
    });
}

/** Stands in for `fetch`. It records each request and replies with a valid plan by default. */
export class FakePlanServer {
  requests = [];
  queuedReplies = [];

  queueReplies(...replies) {
    this.queuedReplies.push(...replies);
  }

  fetch = async (request) => {
    const { method, url, signal } = request;
    const body = JSON.parse(await request.text());
    this.requests.push({ method, url, headers: Object.fromEntries(request.headers), body });
    if (signal.aborted) throw new Error('The request was aborted');
    return (this.queuedReplies.shift() ?? PLAN_REPLIES.valid)(body, signal);
  };
}
