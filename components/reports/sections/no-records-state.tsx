import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import type { Metric } from '@/domain/metrics';

interface FirstRecordPrompt {
  message: string;
  actionLabel: string;
  href: Href;
}

const ACTIVITY_PROMPT: FirstRecordPrompt = {
  message: 'Walk with your phone to see your trends.',
  actionLabel: 'See today',
  href: '/',
};

const PROMPTS: Record<Metric, FirstRecordPrompt> = {
  steps: ACTIVITY_PROMPT,
  distance: ACTIVITY_PROMPT,
  calories: ACTIVITY_PROMPT,
  activeMinutes: ACTIVITY_PROMPT,
  water: {
    message: 'Log a drink to see your trends.',
    actionLabel: 'Log water',
    href: '/water',
  },
  weight: {
    message: 'Add a weight to see your trend.',
    actionLabel: 'Open Body',
    href: '/body',
  },
};

/** Shown until `metric` has its first record. */
export function NoRecordsState({ metric }: { metric: Metric }): ReactElement {
  const { label, icon, color } = METRIC_STYLES[metric];
  const { message, actionLabel, href } = PROMPTS[metric];

  return (
    <Card className="grow">
      <EmptyState
        icon={icon}
        color={color}
        title={`No ${label.toLowerCase()} yet`}
        message={message}
        action={{ label: actionLabel, onPress: () => router.navigate(href) }}
      />
    </Card>
  );
}
