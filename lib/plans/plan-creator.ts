import { createStore } from 'zustand/vanilla';

import type { PlanChoice } from '@/domain/plans/plan';
import { buildPlanRequest } from '@/domain/plans/plan-request';

import type { GenerationFailure } from '../api/plan-generator';
import { ensureInstallId } from '../database/repositories/installation';
import { findCurrentPlan } from '../database/repositories/plans';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import { readPlanAccess, savePlan } from './save-plan';

export type CreationFailure = GenerationFailure | 'offline' | 'locked' | 'storage';

interface PlanCreatorState {
  /** The user's choice for the next plan. It outlasts a failure and a visit to the paywall. */
  choice: PlanChoice | null;
  isGenerating: boolean;
  failure: CreationFailure | null;
}

const INITIAL_STATE: PlanCreatorState = { choice: null, isGenerating: false, failure: null };

/** Creates one plan at a time, independently of the screen that asked for it. */
export class PlanCreator implements LongLivedService {
  readonly store = createStore<PlanCreatorState>(() => INITIAL_STATE);
  private pendingCreation: Promise<void> | null = null;
  private stopController = new AbortController();

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    this.stopController = new AbortController();
  }

  /** Cancels a request in progress, so that its plan cannot reach an erased or restored database. */
  async stop(): Promise<void> {
    this.stopController.abort();
    await this.pendingCreation;
    this.store.setState(INITIAL_STATE);
  }

  setChoice(choice: PlanChoice): void {
    this.store.setState({ choice });
  }

  dismissFailure(): void {
    this.store.setState({ failure: null });
  }

  /** Reports its result in `store` and never rejects. A call during another joins that one. */
  createPlan(choice: PlanChoice): Promise<void> {
    this.pendingCreation ??= this.runCreation(choice);
    return this.pendingCreation;
  }

  private async runCreation(choice: PlanChoice): Promise<void> {
    const { signal } = this.stopController;
    this.store.setState({ choice, isGenerating: true, failure: null });
    const failure = await this.generateAndSave(choice, signal).catch((error: unknown) => {
      console.warn('Plan creation failed to read or write the database', error);
      return 'storage' as const;
    });
    this.pendingCreation = null;
    this.store.setState(
      failure && !signal.aborted ? { isGenerating: false, failure } : INITIAL_STATE,
    );
  }

  private async generateAndSave(
    choice: PlanChoice,
    signal: AbortSignal,
  ): Promise<CreationFailure | null> {
    const { database, services } = this.core;
    const { clock, createId, network, planGenerator } = services;
    if (!(await network.isOnline())) return 'offline';

    const previousPlan = await database.read(findCurrentPlan);
    const order = { choice, previousPlan, requestedAtMs: clock.now() };
    const access = await database.read((session) => readPlanAccess(session, order));
    if (access === 'locked') return 'locked';

    const installId = await database.write((session) => ensureInstallId(session, createId));
    const request = buildPlanRequest(choice, previousPlan);
    const result = await planGenerator.generatePlan(request, { installId, signal });
    if (signal.aborted) return null;
    if ('failure' in result) return (await network.isOnline()) ? result.failure : 'offline';

    const isSaved = await database.write((session) =>
      savePlan(session, { ...order, generatedDays: result.days }, createId),
    );
    return isSaved ? null : 'locked';
  }
}
