import type { ReactElement } from 'react';

import { useLocationActions } from '@/components/active-walk/use-location-actions';
import { HEALTH_STORE_NAME } from '@/components/profile/health-store-name';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { PermissionState } from '@/domain/profile';
import { usePermission } from '@/hooks/use-permission';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';
import type { LocationAccess } from '@/lib/device/location/location-tracker';
import type { PermissionKind } from '@/lib/permissions/permission-tracker';

interface AccessStatus {
  text: string;
  /** Replaces the row's chevron. */
  mark?: 'allowed' | 'warning';
}

const STATUSES: Record<PermissionState | LocationAccess, AccessStatus> = {
  granted: { text: 'Allowed', mark: 'allowed' },
  precise: { text: 'Allowed', mark: 'allowed' },
  requested: { text: 'Managed in the Health app' },
  unknown: { text: 'Off. Tap to allow.' },
  denied: { text: 'Not allowed. Tap to turn on.', mark: 'warning' },
  approximate: { text: 'Approximate. Tap to make precise.', mark: 'warning' },
  servicesOff: { text: 'Turn on location in your phone’s settings.', mark: 'warning' },
  unavailable: { text: 'Not available on this phone' },
};

const MARKS = {
  allowed: { name: 'checkmark-circle', color: 'success' },
  warning: { name: 'warning', color: 'warning' },
} as const;

interface RowProps {
  icon: IconName;
  title: string;
}

export function PermissionsSection(): ReactElement {
  return (
    <ListGroup
      title="Permissions"
      footnote="Motion and health count your steps. Location maps a walk, only while you record it."
    >
      <PermissionRow kind="motion" icon="walk-outline" title="Motion" />
      <PermissionRow kind="health" icon="heart-outline" title={HEALTH_STORE_NAME} />
      <LocationRow />
      <PermissionRow kind="notification" icon="notifications-outline" title="Notifications" />
    </ListGroup>
  );
}

function PermissionRow({ kind, ...rowProps }: RowProps & { kind: PermissionKind }): ReactElement {
  const { state, enable } = usePermission(kind);
  // A missing health store can be installed; a missing sensor cannot.
  const isChangeable = state !== 'unavailable' || kind === 'health';
  return (
    <AccessRow
      {...rowProps}
      status={STATUSES[state]}
      onPress={isChangeable ? () => enable.run() : undefined}
    />
  );
}

function LocationRow(): ReactElement {
  const access = useWalkRecorder((state) => state.locationAccess);
  const { prompt, settings } = useLocationActions();
  const enable = access === 'unknown' ? prompt : settings;
  return (
    <AccessRow
      icon="navigate-outline"
      title="Location"
      status={STATUSES[access]}
      onPress={() => enable.run()}
    />
  );
}

function AccessRow({
  status,
  ...rowProps
}: RowProps & { status: AccessStatus; onPress?(): void }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      subtitle={status.text}
      trailing={status.mark && <Icon {...MARKS[status.mark]} />}
    />
  );
}
