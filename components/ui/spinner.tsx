import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/lib/theme';

interface SpinnerProps {
  /** What is in progress, for screen readers. Defaults to "Loading". */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorToken;
}

/** Indicates a short action in progress. Content that is loading uses `Skeleton`. */
export function Spinner({ label = 'Loading', size, color = 'text' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={colors[color]}
    />
  );
}
