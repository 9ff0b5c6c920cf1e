import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { MeasurementParts } from '@/domain/format/measurement-formatter';
import type { ColorToken } from '@/lib/theme';

interface RecordCardProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  /** Null until the record is set. */
  record: (MeasurementParts & { caption: string }) | null;
  /** Says how to set the record. */
  emptyCaption: string;
  onPress?(): void;
}

export function RecordCard({
  icon,
  color,
  title,
  record,
  emptyCaption,
  onPress,
}: RecordCardProps): ReactElement {
  const caption = record?.caption ?? emptyCaption;
  const figure = record ? `${record.value} ${record.unit}` : 'None yet';

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${title}: ${figure}, ${caption}`}
      onPress={onPress}
      className="grow gap-0.5"
    >
      <View className="mb-1.5 flex-row items-center justify-between">
        <Icon name={icon} color={color} size={22} />
        {onPress && <Icon name="chevron-forward" color="muted" size={16} />}
      </View>
      <Text variant="small" weight="semibold">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="stat" color={record ? 'text' : 'muted'}>
          {record?.value ?? '–'}
        </Text>
        {record && (
          <Text variant="small" weight="semibold" color="muted">
            {record.unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}
