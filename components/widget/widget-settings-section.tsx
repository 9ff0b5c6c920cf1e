import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { QueryState } from '@/components/ui/query-state';
import { SectionTitle } from '@/components/ui/section-title';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime-context';
import { WIDGET_STYLES, type WidgetStyle } from '@/domain/profile';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/hooks/use-today';
import { updateProfile } from '@/lib/database/repositories/profile';
import { SNAPSHOT_TABLES, takeSnapshot } from '@/lib/widget/take-snapshot';

import { WidgetStyleOption } from './widget-style-option';

const MENU_STEPS = Platform.OS === 'android' ? 'tap Widgets' : 'tap Edit, then Add Widget';

export function WidgetSettingsSection(): ReactElement {
  const { database, services } = useRuntime();
  const query = useDatabaseQuery({
    queryKey: ['widget-snapshot', useToday()],
    tables: SNAPSHOT_TABLES,
    read: (session) => takeSnapshot(session, services.clock.now()),
  });
  const selectStyle = useAction((widgetStyle: WidgetStyle) =>
    database.write((session) => updateProfile(session, { widgetStyle })),
  );

  return (
    <View className="gap-2.5">
      <SectionTitle title="Home screen widget" />
      <QueryState
        query={query}
        skeleton={<Skeleton height={200} />}
        isSection
        errorTitle="Couldn’t load the widget"
      >
        {(snapshot) =>
          snapshot && (
            <View role="radiogroup" aria-label="Widget style">
              <Columns>
                {WIDGET_STYLES.map((widgetStyle) => (
                  <WidgetStyleOption
                    key={widgetStyle}
                    widgetStyle={widgetStyle}
                    snapshot={snapshot}
                    onPress={() => selectStyle.run(widgetStyle)}
                  />
                ))}
              </Columns>
            </View>
          )
        }
      </QueryState>
      <Text variant="caption" color="muted" className="px-card">
        To add it, touch and hold your home screen, {MENU_STEPS}, and choose Paceful. It updates at
        most every 15 minutes.
      </Text>
    </View>
  );
}
