import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { WidgetContent } from '@/domain/widget/content';

/** Figures longer than this, such as "102,400", need the smaller size on a narrow phone. */
const MAX_LARGE_FIGURE_LENGTH = 5;

/** Draws `content` as the small home-screen widget does. */
export function WidgetPreview({ content }: { content: WidgetContent }): ReactElement {
  const hasDetails = content.details.length > 0;
  const isLarge = !hasDetails && content.steps.length <= MAX_LARGE_FIGURE_LENGTH;
  return (
    <View className="min-h-[132px] grow justify-between gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name={METRIC_STYLES.steps.icon} size={14} color="steps" />
        <Text variant="caption" color="muted" className="shrink">
          Today
        </Text>
      </View>
      <View>
        <Text variant="stat" size={isLarge ? 34 : undefined} isTabular numberOfLines={1}>
          {content.steps}
        </Text>
        <Text variant="caption" color="muted">
          {content.caption}
        </Text>
      </View>
      <ProgressBar progress={content.progress} color="steps" />
      {hasDetails && (
        <View>
          {content.details.map(({ metric, text }) => (
            <View key={metric} className="flex-row items-center gap-1.5">
              <Icon
                name={METRIC_STYLES[metric].icon}
                size={13}
                color={METRIC_STYLES[metric].color}
              />
              <Text variant="caption" weight="bold" className="shrink">
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
