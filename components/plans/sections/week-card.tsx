import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import type { PlanExplanation } from '@/domain/plans/explain-plan';
import { type Plan, PLAN_DAY_COUNT } from '@/domain/plans/plan';
import { countDays } from '@/domain/plans/progress';

interface WeekCardProps extends PlanExplanation {
  plan: Plan;
  /** A button below the text. */
  children?: ReactNode;
}

/** A ring of the plan's done days beside a short text. */
export function WeekCard({ plan, title, message, children }: WeekCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const doneDayCount = countDays(plan.days, 'done');
  return (
    <Card className="gap-card">
      <View className={clsx('gap-3.5', !isLargeText && 'flex-row items-center')}>
        <ProgressRing
          progress={doneDayCount / PLAN_DAY_COUNT}
          color="success"
          label={`${doneDayCount} of ${PLAN_DAY_COUNT} days done`}
          size={64}
          strokeWidth={7}
        >
          <Text weight="extrabold" maxFontSizeMultiplier={1.2}>
            {doneDayCount}/{PLAN_DAY_COUNT}
          </Text>
        </ProgressRing>
        <View accessible className={clsx(!isLargeText && 'flex-1')}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
