import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

import { useBaseFormatter } from './use-base-formatter';

interface TaskProgressProps {
  label: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactElement {
  const { formatPercent } = useBaseFormatter();
  return (
    <>
      <Card className="gap-gap">
        <View className="flex-row items-center justify-between gap-gap">
          <Text weight="bold" aria-live="polite" className="shrink">
            {label}
          </Text>
          <Text variant="stat" isTabular aria-hidden>
            {formatPercent(progress)}
          </Text>
        </View>
        <ProgressBar progress={progress} label={label} color="success" height={10} />
        <Text variant="small" color="muted">
          Keep Paceful open. A long history can take a while.
        </Text>
      </Card>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
