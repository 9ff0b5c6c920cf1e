import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { UNIT_SYSTEM_LABELS } from '@/components/profile/labels';
import { UnitsPicker } from '@/components/profile/units-picker';
import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/contexts/profile-context';
import { usePreference } from '@/hooks/use-preference';
import type { PreferenceValues } from '@/lib/runtime/preferences';

import { useChangeProfile } from '../use-change-profile';

type Appearance = PreferenceValues['appearance'];

const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];
const APPEARANCE_OPTIONS: Record<Appearance, { title: string; icon: IconName }> = {
  system: { title: 'System', icon: 'phone-portrait-outline' },
  light: { title: 'Light', icon: 'sunny-outline' },
  dark: { title: 'Dark', icon: 'moon-outline' },
};

export function PreferencesSection(): ReactElement {
  const [isVoiceEnabled, setIsVoiceEnabled] = usePreference('isVoiceEnabled');
  return (
    <ListGroup title="Preferences">
      <UnitsRow />
      <AppearanceRow />
      <SwitchRow
        icon="volume-high-outline"
        title="Voice coach"
        subtitle="Speaks during plan sessions"
        value={isVoiceEnabled}
        onValueChange={setIsVoiceEnabled}
      />
    </ListGroup>
  );
}

function UnitsRow(): ReactElement {
  const profile = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const saveUnits = useChangeProfile(() => setIsOpen(false));
  return (
    <>
      <ListRow
        icon="speedometer-outline"
        title="Units"
        value={UNIT_SYSTEM_LABELS[profile.units]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Units" onClose={() => setIsOpen(false)}>
        <UnitsPicker value={profile.units} onChange={(units) => saveUnits.run({ units })} />
      </Sheet>
    </>
  );
}

function AppearanceRow(): ReactElement {
  const [appearance, setAppearance] = usePreference('appearance');
  const [isOpen, setIsOpen] = useState(false);

  function chooseAppearance(option: Appearance): void {
    setAppearance(option);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        value={APPEARANCE_OPTIONS[appearance].title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Appearance" className="gap-2">
          {APPEARANCES.map((option) => (
            <OptionCard
              key={option}
              {...APPEARANCE_OPTIONS[option]}
              isSelected={option === appearance}
              onPress={() => chooseAppearance(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
