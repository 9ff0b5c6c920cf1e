import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RestoreButton } from '@/components/data/restore-button';
import { UnitsPicker } from '@/components/profile/units-picker';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/section-title';

import { WelcomeIllustration } from '../illustrations/welcome-illustration';
import { StepFrame } from '../step-frame';
import type { StepProps } from './step-props';

export function UnitsStep({ state, dispatch }: StepProps): ReactElement {
  return (
    <StepFrame
      step="units"
      title="Welcome to Paceful"
      message="Count your steps, map your walks and follow a plan made for you."
      illustration={<WelcomeIllustration />}
      footer={
        <Button
          label="Get started"
          onPress={() => dispatch({ type: 'stepCompleted', step: 'units' })}
        />
      }
    >
      <SectionTitle title="Which units do you use?" className="mt-0" />
      <UnitsPicker
        value={state.units}
        onChange={(units) => dispatch({ type: 'unitsChosen', units })}
      />
      <View className="mt-auto flex-row flex-wrap items-center justify-evenly gap-x-gap">
        <RestoreButton />
        <Button label="Privacy policy" variant="text" onPress={() => router.navigate('/privacy')} />
      </View>
    </StepFrame>
  );
}
