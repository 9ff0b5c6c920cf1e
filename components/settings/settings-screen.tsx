import type { ReactElement } from 'react';

import { DataSettingsSection } from '@/components/data/data-settings-section';
import { PremiumSection } from '@/components/purchases/premium-section';
import { ReminderSettingsSection } from '@/components/reminders/reminder-settings-section';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { WidgetSettingsSection } from '@/components/widget/widget-settings-section';

import { AboutSection } from './sections/about-section';
import { GoalsSection } from './sections/goals-section';
import { PermissionsSection } from './sections/permissions-section';
import { PreferencesSection } from './sections/preferences-section';
import { ProfileSection } from './sections/profile-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <GoalsSection />
      <ProfileSection />
      <PreferencesSection />
      <ReminderSettingsSection />
      <WidgetSettingsSection />
      <PermissionsSection />
      <PremiumSection />
      <DataSettingsSection />
      <AboutSection />
    </Screen>
  );
}
