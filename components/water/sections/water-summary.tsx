import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/animated-number';
import { Chip } from '@/components/ui/chip';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Text } from '@/components/ui/text';
import type { DateKey } from '@/domain/time';
import { getRemainingMl, isWaterGoalMet, type WaterProgress } from '@/domain/water/water-progress';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { SPACING } from '@/lib/theme';

import { WaterGlass } from '../water-glass';

const MAX_GLASS_WIDTH = 116;
/** The share of the content width that the text takes beside the glass. */
const TEXT_WIDTH_RATIO = 0.53;

interface WaterSummaryProps {
  date: DateKey;
  progress: WaterProgress;
}

export function WaterSummary({ date, progress }: WaterSummaryProps): ReactElement {
  const today = useToday();
  const { units, formatMetric, formatMetricParts, formatRelativeDate } = useFormatter();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const isStacked = useIsLargeText();
  const textWidth = isStacked ? contentWidth : contentWidth * TEXT_WIDTH_RATIO;
  const remainder = formatMetric('water', getRemainingMl(progress, units));

  return (
    <View className={clsx('items-center py-3', !isStacked && 'flex-row')}>
      <View className={isStacked ? 'pb-2' : 'flex-1 items-center pr-gap'}>
        <WaterGlass
          progress={progress.totalMl / progress.goalMl}
          width={Math.min(MAX_GLASS_WIDTH, contentWidth / 3)}
        />
      </View>
      <View className={isStacked ? 'items-center' : 'items-start'} style={{ width: textWidth }}>
        {date !== today && (
          <Text variant="heading" color="water">
            {formatRelativeDate(date, today)}
          </Text>
        )}
        <AnimatedNumber
          value={progress.totalMl}
          format={(ml) => formatMetricParts('water', ml).value}
          maxWidth={textWidth}
          testID="water-total"
        />
        <Text color="muted" className="mb-2.5">
          {`of ${formatMetric('water', progress.goalMl)}`}
        </Text>
        {isWaterGoalMet(progress, units) ? (
          <Chip label="Goal reached" icon="checkmark-circle" color="success" />
        ) : (
          <Chip label={date === today ? `${remainder} to go` : `${remainder} short`} />
        )}
      </View>
    </View>
  );
}
