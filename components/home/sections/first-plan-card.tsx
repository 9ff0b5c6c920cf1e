import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function FirstPlanCard({ title }: { title: string }): ReactElement {
  return (
    <Card className="gap-1">
      <Text variant="heading" isHeader className="text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        Your coach can plan your week of walks.{'\n'}The first plan is free.
      </Text>
      <Button
        label="Create my first plan"
        icon="sparkles"
        onPress={() => router.navigate('/new-plan')}
        className="mt-2"
      />
    </Card>
  );
}
