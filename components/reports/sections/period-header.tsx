import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Report } from '@/domain/reports/report';
import { formatPeriodTitle } from '@/domain/reports/report-text';
import { useFormatter } from '@/hooks/use-formatter';

import type { Paging } from '../use-reports-screen';

interface PeriodHeaderProps {
  report: Report;
  paging: Paging;
  /** The period's main figure. */
  value: string;
  unit?: string;
}

export function PeriodHeader({ report, paging, value, unit }: PeriodHeaderProps): ReactElement {
  const formatter = useFormatter();
  const { showPrevious, showNext } = paging;

  return (
    <View className="flex-row items-start gap-2">
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="caption" color="muted">
          {formatPeriodTitle(report, formatter)}
        </Text>
        <Figure variant="title" value={value} unit={unit} />
      </View>
      <IconButton
        icon="chevron-back"
        label={`Previous ${report.period.kind}`}
        isDisabled={!showPrevious}
        onPress={() => showPrevious?.()}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${report.period.kind}`}
        isDisabled={!showNext}
        onPress={() => showNext?.()}
      />
    </View>
  );
}
