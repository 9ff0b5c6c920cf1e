import { createPlanGenerator, type PlanGenerator } from '@/lib/api/plan-generator';

export const PLAN_OUTCOMES = ['valid', 'invalid', 'error', 'slow'] as const;

/** Reaches the dev server, and asks it for the outcome that the dev panel selected. */
export class DevPlanServer {
  readonly state: { outcome: (typeof PLAN_OUTCOMES)[number] } = { outcome: 'valid' };
  readonly planGenerator: PlanGenerator;

  /** `hostname` is the computer that serves the JavaScript bundle. */
  constructor(hostname: string) {
    this.planGenerator = createPlanGenerator({
      baseUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`,
      fetch: (request) => {
        if (this.state.outcome !== 'valid')
          request.headers.set('X-Dev-Outcome', this.state.outcome);
        return fetch(request);
      },
    });
  }
}
