import createClient, { type Client } from 'openapi-fetch';

import { type GeneratedDay, parseGeneratedDays } from '@/domain/plans/generated-plan';
import type { PlanRequest } from '@/domain/plans/plan-request';
import { SECOND_MS } from '@/domain/time';

import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const TOO_MANY_REQUESTS_STATUS = 429;

export type GenerationFailure = 'invalid-reply' | 'rate-limited' | 'error-status' | 'no-reply';

export type GenerationResult = { days: GeneratedDay[] } | { failure: GenerationFailure };

interface RequestOptions {
  installId: string;
  /** Cancels the request, which then fails with `no-reply`. */
  signal: AbortSignal;
}

export interface PlanGenerator {
  /** Repeats the request once after an invalid reply, and after no other failure. */
  generatePlan(request: PlanRequest, options: RequestOptions): Promise<GenerationResult>;
}

export function createPlanGenerator(clientOptions: {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}): PlanGenerator {
  const client = createClient<paths>(clientOptions);
  return {
    async generatePlan(request, options) {
      const result = await requestPlan(client, request, options);
      const isInvalid = 'failure' in result && result.failure === 'invalid-reply';
      return isInvalid ? requestPlan(client, request, options) : result;
    },
  };
}

async function requestPlan(
  client: Client<paths>,
  request: PlanRequest,
  { installId, signal }: RequestOptions,
): Promise<GenerationResult> {
  if (signal.aborted) return { failure: 'no-reply' };
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  const reply = await client
    .POST('/plans', {
      params: { header: { 'X-Install-Id': installId } },
      body: request,
      // Malformed JSON must count as an invalid reply, not reject like a network error.
      parseAs: 'text',
      signal: controller.signal,
    })
    // fetch rejects only for a network error or an abort.
    .catch(() => null);
  clearTimeout(timer);
  signal.removeEventListener('abort', abortRequest);

  if (!reply) return { failure: 'no-reply' };
  if (reply.response.status === TOO_MANY_REQUESTS_STATUS) return { failure: 'rate-limited' };
  if (!reply.response.ok) return { failure: 'error-status' };
  const days = parseGeneratedDays(reply.data);
  return days ? { days } : { failure: 'invalid-reply' };
}
