import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/runtime-context';
import { type Action, useAction } from '@/hooks/use-action';
import type { LocationAccess } from '@/lib/device/location/location-tracker';

interface LocationAccessState {
  /** Undefined until the system has answered. */
  access: LocationAccess | undefined;
  /** Shows the system's prompt while it can, and otherwise opens the phone's settings. */
  enable: Action;
}

/** Reads the location access on mount and on each return to the foreground. */
export function useLocationAccess(): LocationAccessState {
  const { lifecycle, locationTracker, systemSettings } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: () => locationTracker.getAccess(),
    staleTime: 0,
  });

  useEffect(
    () =>
      lifecycle.watchForeground((isForeground) => {
        if (isForeground) void refetch();
      }),
    [lifecycle, refetch],
  );

  const enable = useAction(
    async () => {
      if ((await locationTracker.getAccess()) === 'unknown') await locationTracker.requestAccess();
      else await systemSettings.open();
      await refetch();
    },
    { failureMessage: 'Couldn’t ask for access. You can allow it in your phone’s settings.' },
  );
  return { access, enable };
}
