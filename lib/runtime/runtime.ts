import { Database } from '../database/database';
import { PermissionTracker } from '../permissions/permission-tracker';
import { PlanCreator } from '../plans/plan-creator';
import { PurchaseManager } from '../purchases/purchase-manager';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import type { Services } from '../services';
import { SessionCoach } from '../sessions/session-coach';
import { StepTracker } from '../steps/step-tracker';
import { WalkRecorder } from '../walks/walk-recorder';
import { WidgetUpdater } from '../widget/widget-updater';
import type { LongLivedService, RuntimeCore } from './core';
import { FailureReporter } from './failure-reporter';
import { Preferences } from './preferences';
import { TodayTracker } from './today-tracker';

/** The open database and the long-lived services, shared by the screens and background tasks. */
export interface Runtime extends RuntimeCore, LongLivedService {
  permissions: PermissionTracker;
  stepTracker: StepTracker;
  walkRecorder: WalkRecorder;
  sessionCoach: SessionCoach;
  purchases: PurchaseManager;
  planCreator: PlanCreator;
  reminderScheduler: ReminderScheduler;
  widgetUpdater: WidgetUpdater;
}

export type RuntimeLoader = () => Promise<Runtime>;

function createRuntime(services: Services, database: Database): Runtime {
  const core: RuntimeCore = {
    services,
    database,
    preferences: new Preferences(services.storage),
    failures: new FailureReporter(),
    today: new TodayTracker(services),
  };
  const stepTracker = new StepTracker(core);
  const walkRecorder = new WalkRecorder(core, stepTracker);
  const featureServices = {
    permissions: new PermissionTracker(core),
    stepTracker,
    walkRecorder,
    sessionCoach: new SessionCoach(core, walkRecorder),
    purchases: new PurchaseManager(core),
    planCreator: new PlanCreator(core),
    reminderScheduler: new ReminderScheduler(core),
    widgetUpdater: new WidgetUpdater(core),
  };
  const startOrder: LongLivedService[] = [core.today, ...Object.values(featureServices)];
  return {
    ...core,
    ...featureServices,
    async start() {
      await core.preferences.load();
      for (const service of startOrder) await service.start();
    },
    async stop() {
      for (const service of [...startOrder].reverse()) await service.stop();
    },
  };
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = createRuntime(services, await Database.open(await services.openDatabase()));
  try {
    await runtime.start();
  } catch (error) {
    await runtime.stop();
    throw error;
  }
  return runtime;
}

/** Returns a function that starts the runtime once per process, and again after a failed start. */
export function createRuntimeLoader(services: Services): RuntimeLoader {
  let startup: Promise<Runtime> | null = null;
  return () => {
    startup ??= startRuntime(services).catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  };
}
