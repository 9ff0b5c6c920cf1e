import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { FormTextField } from '@/components/ui/form-text-field';
import type { BodyText, BodyValues } from '@/domain/input/body-form';
import { getFieldUnit } from '@/domain/input/fields';
import type { UnitSystem } from '@/domain/locale';

import { HeightField } from './height-field';
import { SexField } from './sex-field';

interface BodyFieldsProps {
  control: Control<BodyText, unknown, BodyValues>;
  units: UnitSystem;
  /** The input that has focus at first. */
  focusedField?: keyof BodyText;
}

/** Height, weight, age and sex, for onboarding and Settings. */
export function BodyFields({ control, units, focusedField }: BodyFieldsProps): ReactElement {
  return (
    <View className="gap-4">
      <HeightField control={control} units={units} autoFocus={focusedField === 'heightCm'} />
      <Columns>
        <FormTextField
          control={control}
          name="weightKg"
          label="Weight"
          unit={getFieldUnit('weightKg', units).label}
          inputMode="decimal"
          autoFocus={focusedField === 'weightKg'}
        />
        <FormTextField
          control={control}
          name="ageYears"
          label="Age"
          unit={getFieldUnit('ageYears', units).label}
          inputMode="numeric"
          autoFocus={focusedField === 'ageYears'}
        />
      </Columns>
      <SexField control={control} />
    </View>
  );
}
