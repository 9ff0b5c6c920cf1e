import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Skeleton } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { SPACING } from '@/lib/theme';

import { BmiCard } from './sections/bmi-card';
import { FirstWeightCard } from './sections/first-weight-card';
import { WeightHistoryRow } from './sections/weight-history-row';
import { WeightSheet } from './sections/weight-sheet';
import { WeightTrendCard } from './sections/weight-trend-card';
import { useBodyScreen } from './use-body-screen';

export function BodyScreen(): ReactElement {
  const { historyQuery, loadMoreHistory, editor, openSheet } = useBodyScreen();
  const formatter = useFormatter();
  const today = useToday();

  return (
    <Screen
      header={<StackHeader title="Body" />}
      footer={
        historyQuery.data && (
          <Button label="Add weight" icon="add" onPress={() => openSheet(null)} />
        )
      }
      isScrollable={false}
      hasGutter={false}
    >
      <QueryState
        query={historyQuery}
        errorTitle="Couldn’t load your weights"
        skeleton={<BodySkeleton />}
      >
        {(entries) => (
          <FlatList
            testID="weight-history"
            tabIndex={0}
            data={entries}
            contentContainerStyle={styles.list}
            onEndReached={loadMoreHistory}
            ListHeaderComponent={
              <View className="gap-gap pb-2.5">
                <BmiCard />
                {entries.length === 1 ? <FirstWeightCard /> : <WeightTrendCard />}
                {entries.length > 0 && <SectionTitle title="History" />}
              </View>
            }
            renderItem={({ item, index }) => (
              <WeightHistoryRow
                entry={item}
                isFirst={index === 0}
                isLast={index === entries.length - 1}
                formatter={formatter}
                today={today}
                onPress={() => openSheet(item)}
              />
            )}
          />
        )}
      </QueryState>
      {editor.subject && (
        <WeightSheet
          key={editor.key}
          {...editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}

function BodySkeleton(): ReactElement {
  return (
    <View className="gap-gap px-gutter">
      <Skeleton height={164} />
      <Skeleton height={340} />
      <Skeleton height={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
