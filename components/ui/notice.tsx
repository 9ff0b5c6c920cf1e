import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { Button, type ButtonAction } from './button';
import { useIsLargeText } from './font-scaling';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const TONES = {
  info: { icon: 'information-circle', color: 'muted' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

interface NoticeProps {
  /** Defaults to `info`. */
  tone?: keyof typeof TONES;
  /** Overrides the tone's icon, such as `cloud-offline`. */
  icon?: IconName;
  title?: string;
  /** What happened and what to do. */
  message: string;
  action?: ButtonAction;
  /** Adds a "Dismiss" button. */
  onDismiss?: () => void;
}

/** An inline message for a state such as offline, a denied permission or a failed request. */
export function Notice({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const isLargeText = useIsLargeText();

  useEffect(() => {
    // iOS has no live regions.
    if (tone !== 'error' || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  }, [tone, title, message]);

  return (
    <View
      className="flex-row gap-2.5 rounded-row border p-3.5"
      style={{
        backgroundColor: applyOpacity(colors[color], OPACITY.faint),
        borderColor: applyOpacity(colors[color], OPACITY.tint),
      }}
    >
      {!isLargeText && <Icon name={icon} color={color} />}
      <View className="flex-1">
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          className="gap-0.5"
        >
          {title && <Text weight="bold">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
        {action && (
          <Button
            {...action}
            variant="floating"
            size="compact"
            className="mt-2.5 max-w-full self-start"
          />
        )}
      </View>
      {onDismiss && (
        <View className="-m-3 ml-0">
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
