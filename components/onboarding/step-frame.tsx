import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useEffect } from 'react';
import { AccessibilityInfo, type ScrollView, View } from 'react-native';

import { useIsLargeText } from '@/components/ui/font-scaling';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/lib/onboarding/onboarding-state';

import { useAndroidBack } from './use-android-back';

interface StepFrameProps {
  step: OnboardingStep;
  title: string;
  message: string;
  /** Shown above the title, unless a large font scale needs the space. */
  illustration?: ReactNode;
  /** Also called for Android's back button. The first step has none. */
  onBack?(): void;
  footer: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function StepFrame({
  step,
  title,
  message,
  illustration,
  onBack,
  footer,
  scrollViewRef,
  children,
}: StepFrameProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAndroidBack(onBack);
  // A step replaces the previous one within the same route, which screen readers do not announce.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      header={<StepHeader step={step} onBack={onBack} />}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      {!isLargeText && illustration}
      <View className="gap-2 py-2">
        <Text variant="title" isHeader>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

function StepHeader({ step, onBack }: Pick<StepFrameProps, 'step' | 'onBack'>): ReactElement {
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const position = `${stepNumber} of ${ONBOARDING_STEPS.length}`;
  return (
    <View className="min-h-touch flex-row items-center gap-gap">
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${position}`}
        className="flex-1 flex-row items-center gap-1.5"
      >
        {ONBOARDING_STEPS.map((otherStep, index) => (
          <View
            key={otherStep}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              index < stepNumber ? 'bg-primary' : 'bg-fill',
            )}
          />
        ))}
        <Text variant="caption" color="muted" isTabular className="ml-1.5">
          {position}
        </Text>
      </View>
    </View>
  );
}
