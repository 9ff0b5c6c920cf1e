import type { ReactElement } from 'react';

import { Text } from './text';

/** The visible name above a field. The field itself needs the same name for screen readers. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="small" weight="semibold">
      {label}
    </Text>
  );
}
