import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import { isAccessAllowed } from '@/domain/activity/permissions';
import type { PermissionState } from '@/domain/profile';
import type { PermissionKind } from '@/lib/permissions/permission-tracker';

import { type Action, useAction } from './use-action';

export interface Permission {
  state: PermissionState;
  isAllowed: boolean;
  /** Shows the system's prompt while it can, and otherwise opens the matching settings. */
  enable: Action;
}

export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useRuntime();
  const state = useStore(permissions.store, (states) => states[`${kind}Permission`]);
  const enable = useAction(() => permissions.requestOrOpenSettings(kind), {
    failureMessage: 'Couldn’t ask for access. You can allow it in your phone’s settings.',
  });
  return { state, isAllowed: isAccessAllowed(state), enable };
}
