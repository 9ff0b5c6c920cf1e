import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { useIsLargeText } from './font-scaling';

interface ColumnsProps {
  children: ReactNode;
  /** The relative width of each column, such as `[1, 2]`. Defaults to equal widths. */
  ratios?: number[];
  /** In points. Defaults to 12. */
  gap?: number;
  className?: string;
}

/** Lays out buttons, tiles or fields side by side, and stacks them at a large font scale. */
export function Columns({
  children,
  ratios,
  gap = SPACING.gap,
  className,
}: ColumnsProps): ReactElement {
  const isStacked = useIsLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx(!isStacked && 'flex-row', className)} style={{ gap }}>
      {columns.map((column, index) => (
        <View key={column.key} style={isStacked ? undefined : { flex: ratios?.[index] ?? 1 }}>
          {column}
        </View>
      ))}
    </View>
  );
}
