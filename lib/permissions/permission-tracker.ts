import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionState, Profile } from '@/domain/profile';

import { findProfile, updateProfile } from '../database/repositories/profile';
import { profiles } from '../database/schema/profile';
import type { StepSource } from '../device/steps/step-sources';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';

const PERMISSION_KINDS = ['motion', 'health', 'notification'] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** Named as in `Profile`, so that onboarding can spread the states into a new one. */
export type PermissionStates = Pick<Profile, `${PermissionKind}Permission`>;

type PermissionSource = Pick<StepSource, 'getPermission' | 'requestPermission'>;

function getRecordedStates(profile: Profile | null): PermissionStates {
  return {
    motionPermission: profile?.motionPermission ?? 'unknown',
    healthPermission: profile?.healthPermission ?? 'unknown',
    notificationPermission: profile?.notificationPermission ?? 'unknown',
  };
}

/** Publishes the system's permission states, and records them in the profile once it exists. */
export class PermissionTracker implements LongLivedService {
  readonly store = createStore<PermissionStates>(() => getRecordedStates(null));
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    const { database, services } = this.core;
    this.store.setState(getRecordedStates(await database.read(findProfile)));
    this.subscriptions = [
      services.lifecycle.watchForeground((isForeground) => {
        if (isForeground) void this.refresh();
      }),
      database.watchTables([profiles], () => void this.recordStates()),
    ];
    void this.refresh();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
  }

  /** Re-reads every state from the system. A failed read keeps the last known state. */
  async refresh(): Promise<void> {
    await Promise.all(
      PERMISSION_KINDS.map(async (kind) => {
        try {
          await this.applyState(kind, await this.getSource(kind).getPermission());
        } catch (error) {
          console.warn(`Reading the ${kind} permission failed`, error);
        }
      }),
    );
  }

  /** Shows the system's prompt, if it still has one to show, and returns the resulting state. */
  async request(kind: PermissionKind): Promise<PermissionState> {
    const state = await this.getSource(kind).requestPermission();
    await this.applyState(kind, state);
    return state;
  }

  /** Shows the system's prompt while it can, and otherwise opens the matching settings. */
  async requestOrOpenSettings(kind: PermissionKind): Promise<void> {
    const { healthStore, systemSettings } = this.core.services;
    if ((await this.getSource(kind).getPermission()) === 'unknown') await this.request(kind);
    else if (kind === 'health') await healthStore.openSettings();
    else await systemSettings.open();
  }

  private getSource(kind: PermissionKind): PermissionSource {
    const { stepSensor, healthStore, reminders } = this.core.services;
    return { motion: stepSensor, health: healthStore, notification: reminders }[kind];
  }

  private async applyState(kind: PermissionKind, state: PermissionState): Promise<void> {
    const key = `${kind}Permission` as const;
    const previousState = this.store.getState()[key];
    // Android can prompt again after one refusal, which its adapters report as `unknown`.
    if (state === previousState || (state === 'unknown' && previousState === 'denied')) return;
    this.store.setState({ [key]: state });
    await this.recordStates();
  }

  private async recordStates(): Promise<void> {
    const { database, failures } = this.core;
    if (this.subscriptions.length === 0) return;
    await failures.attempt(async () => {
      const profile = await database.read(findProfile);
      if (!profile || shallow(getRecordedStates(profile), this.store.getState())) return;
      await database.write((session) => updateProfile(session, this.store.getState()));
    });
  }
}
