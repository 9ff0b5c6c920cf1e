import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/tile';
import { useProfile } from '@/contexts/profile-context';
import { calculateBmi } from '@/domain/body/bmi';
import { useFormatter } from '@/hooks/use-formatter';

/** Home's card for the current weight and BMI. It opens Body. */
export function WeightTile(): ReactElement {
  const profile = useProfile();
  const formatter = useFormatter();
  const weight = formatter.formatMetric('weight', profile.weightKg);
  const bmi = `BMI ${formatter.formatBmi(calculateBmi(profile))}`;

  return (
    <Tile
      icon="scale"
      color="weight"
      title={weight}
      caption={bmi}
      accessibilityLabel={`Weight, ${weight}, ${bmi}`}
      onPress={() => router.navigate('/body')}
    />
  );
}
