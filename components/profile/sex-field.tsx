import { type ReactElement, useImperativeHandle } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import type { BodyText, BodyValues } from '@/domain/input/body-form';
import { SEXES } from '@/domain/profile';

import { SEX_LABELS } from './labels';

interface SexFieldProps {
  control: Control<BodyText, unknown, BodyValues>;
}

export function SexField({ control }: SexFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'sex' });
  // The form focuses its first invalid field. The keyboard would cover this one and its message.
  useImperativeHandle(field.ref, () => ({ focus: () => Keyboard.dismiss() }));

  return (
    <View className="gap-1.5">
      <FieldLabel label="Sex" />
      <View role="radiogroup" aria-label="Sex" className="flex-row flex-wrap gap-2">
        {SEXES.map((sex) => (
          <Chip
            key={sex}
            label={SEX_LABELS[sex]}
            isSelected={field.value === sex}
            onPress={() => field.onChange(sex)}
            className="min-w-[30%] grow"
          />
        ))}
      </View>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </View>
  );
}
