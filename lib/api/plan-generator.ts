export interface PlanGenerator {
  generatePlan(request: unknown, installId: string): Promise<unknown>;
}

export function createPlanGenerator(_options: {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}): PlanGenerator {
  return { generatePlan: () => Promise.reject(new Error('Not written yet')) };
}
