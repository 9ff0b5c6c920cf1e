import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime-context';
import type { PermissionState } from '@/domain/profile';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import type { PermissionKind } from '@/lib/permissions/permission-tracker';

import { StepFrame } from '../step-frame';
import { PERMISSION_CONTENT } from './permission-content';

const ANSWERED_MESSAGES: Partial<Record<PermissionState, string>> = {
  granted: 'You’ve allowed this.',
  requested: 'You’ve answered this. You can change it later in Settings.',
  denied: 'You didn’t allow this. You can turn it on later in Settings.',
};

interface PermissionStepProps {
  kind: PermissionKind;
  onBack(): void;
  /** Called after any answer to the system's prompt, and when the step is skipped. */
  onContinue(): void;
  isSaving?: boolean;
}

export function PermissionStep({
  kind,
  onBack,
  onContinue,
  isSaving = false,
}: PermissionStepProps): ReactElement {
  const { permissions } = useRuntime();
  const { state } = usePermission(kind);
  const request = useAction(() => permissions.request(kind), {
    onSuccess: () => onContinue(),
    failureMessage: 'Couldn’t ask for access. You can skip this and allow it later in Settings.',
  });
  const { Illustration, color, title, message, benefits, requestLabel, unavailableMessage } =
    PERMISSION_CONTENT[kind];
  const canRequest = state === 'unknown' || request.isPending;

  const footer = canRequest ? (
    <View className="gap-1">
      <Button
        label={requestLabel}
        isLoading={request.isPending || isSaving}
        onPress={() => request.run()}
      />
      <Button label="Not now" variant="text" onPress={() => onContinue()} />
    </View>
  ) : (
    <Button label="Continue" isLoading={isSaving} onPress={() => onContinue()} />
  );

  return (
    <StepFrame
      step={kind}
      title={title}
      message={message}
      illustration={<Illustration />}
      onBack={onBack}
      footer={footer}
    >
      {!canRequest && (
        <Notice
          tone={state === 'granted' ? 'success' : 'info'}
          message={ANSWERED_MESSAGES[state] ?? unavailableMessage}
        />
      )}
      {benefits.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-gap">
          <IconBadge icon={icon} color={color} size={36} />
          <Text weight="semibold" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </StepFrame>
  );
}
