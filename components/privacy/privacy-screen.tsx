import { router } from 'expo-router';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Screen } from '@/components/ui/screen';
import { navigateBack, StackHeader } from '@/components/ui/stack-header';
import { Text } from '@/components/ui/text';
import { ProfileContext } from '@/contexts/profile-context';

import { POLICY_SECTIONS, type PolicySection } from './privacy-policy';

/** Also shown before onboarding, and by Health Connect's permission screens. */
export function PrivacyScreen(): ReactElement {
  const hasProfile = use(ProfileContext) !== null;
  // Home, where `navigateBack` goes without a history, is closed until a profile exists.
  const goBack = hasProfile ? navigateBack : () => router.dismissTo('/onboarding');
  return (
    <Screen header={<StackHeader title="Privacy policy" onNavigate={goBack} />}>
      <View className="items-center gap-2 pb-3 pt-2">
        <IconBadge icon="shield-checkmark" color="success" size={72} />
        <Text variant="title" isHeader className="mt-1 text-center">
          Your health data stays with you
        </Text>
        <Text color="muted" className="text-center">
          Paceful has no account and no analytics.
        </Text>
      </View>
      {POLICY_SECTIONS.map((section) => (
        <PolicyCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}

function PolicyCard({ title, icon, color, paragraphs }: PolicySection): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-gap">
        <IconBadge icon={icon} color={color} size={36} />
        <Text variant="heading" isHeader className="flex-1">
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small" color="muted">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
