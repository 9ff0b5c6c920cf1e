import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';

import { type ColorToken, TYPOGRAPHY } from '@/lib/theme';

import { Figure } from './figure';
import { getFittedFontSize, useIsLargeText } from './font-scaling';
import { Text } from './text';

const COLUMN_GAP = 6;
/** The share of a column that the number may take when a unit follows it. */
const VALUE_SHARE_WITH_UNIT = 0.72;

interface StatLayout {
  /** Undefined outside a `StatRow`. */
  widthPercent?: number;
  /** Undefined until the row has been measured. */
  columnWidth?: number;
  isCentered: boolean;
}

const StatLayoutContext = createContext<StatLayout>({ isCentered: false });

interface StatRowProps {
  /** `Stat` elements. They wrap to further rows after `columnCount`. */
  children: ReactNode;
  /** Defaults to 3. A large font scale limits it to 2. */
  columnCount?: number;
  /** Defaults to `center`. */
  align?: 'start' | 'center';
}

/** A grid of `Stat` elements in equal columns. */
export function StatRow({
  children,
  columnCount: requestedColumnCount = 3,
  align = 'center',
}: StatRowProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnCount = Math.min(requestedColumnCount, useIsLargeText() ? 2 : Infinity);
  const isCentered = align === 'center';
  // Rounded down, so that a rounding error cannot wrap the last column.
  const widthPercent = Math.floor(999 / columnCount) / 10;
  const columnWidth = width > 0 ? width / columnCount - COLUMN_GAP : undefined;

  return (
    <View
      className={clsx('flex-row flex-wrap gap-y-gap', isCentered && 'justify-center')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <StatLayoutContext value={{ widthPercent, columnWidth, isCentered }}>
        {children}
      </StatLayoutContext>
    </View>
  );
}

interface StatProps {
  /** The formatted number. Inside a `StatRow`, a long one shrinks to fit its column. */
  value: string;
  unit?: string;
  label: string;
  color?: ColorToken;
  /** Set for a value that changes while it is visible. */
  isTabular?: boolean;
}

/** A figure above its label. Screen readers announce "label: value unit". */
export function Stat({ value, unit, label, ...figureProps }: StatProps): ReactElement {
  const { widthPercent, columnWidth, isCentered } = use(StatLayoutContext);
  const valueWidth = columnWidth && columnWidth * (unit ? VALUE_SHARE_WITH_UNIT : 1);
  const alignment = isCentered ? 'text-center' : undefined;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${unit ? `${value} ${unit}` : value}`}
      style={widthPercent ? { width: `${widthPercent}%` } : undefined}
    >
      <Figure
        value={value}
        unit={unit}
        size={valueWidth && getFittedFontSize(value, 'stat', valueWidth)}
        // A fixed line height keeps the labels of a row aligned when one number shrinks.
        style={{ lineHeight: TYPOGRAPHY.stat.lineHeight }}
        className={alignment}
        {...figureProps}
      />
      <Text variant="caption" color="muted" className={alignment}>
        {label}
      </Text>
    </View>
  );
}
