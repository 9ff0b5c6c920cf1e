import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

interface MapToggleProps {
  isMapOn: boolean;
  onChange(isMapOn: boolean): void;
}

export function MapToggle({ isMapOn, onChange }: MapToggleProps): ReactElement {
  return (
    <IconButton
      icon={isMapOn ? 'map' : 'map-outline'}
      label={isMapOn ? 'Turn map off' : 'Turn map on'}
      variant="floating"
      onPress={() => onChange(!isMapOn)}
    />
  );
}
