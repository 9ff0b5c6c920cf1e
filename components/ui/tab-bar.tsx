import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

/** Four labels share the width of the screen, so they cannot follow the font scale further. */
const MAX_LABEL_SCALE = 1.4;

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Plans: { active: 'calendar', inactive: 'calendar-outline' },
  Walks: { active: 'map', inactive: 'map-outline' },
  Reports: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

/** The `tabBar` of expo-router's `Tabs`. A tab's `title` option selects its label and icon. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        const title = descriptors[route.key]?.options.title ?? route.name;
        return <Tab key={route.key} title={title} isActive={isActive} onPress={handlePress} />;
      })}
    </View>
  );
}

interface TabProps {
  title: string;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ title, isActive, onPress }: TabProps): ReactElement {
  const icons = TAB_ICONS[title];
  const color = isActive ? 'text' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pt-2"
    >
      {icons && <Icon name={isActive ? icons.active : icons.inactive} size={25} color={color} />}
      <Text
        variant="caption"
        weight={isActive ? 'bold' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    </Pressable>
  );
}
