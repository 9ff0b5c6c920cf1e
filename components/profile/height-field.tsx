import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { FieldError } from '@/components/ui/field-error';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import type { BodyText, BodyValues } from '@/domain/input/body-form';
import type { HeightText } from '@/domain/input/height';
import type { UnitSystem } from '@/domain/locale';

interface HeightFieldProps {
  control: Control<BodyText, unknown, BodyValues>;
  units: UnitSystem;
  autoFocus: boolean;
}

/** One input in centimetres, or two in feet and inches that share a message. */
export function HeightField({ control, units, autoFocus }: HeightFieldProps): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ control, name: 'heightCm' });

  function getInputProps(part: keyof HeightText): Omit<TextFieldProps, 'label'> {
    return {
      value: value[part],
      onChangeText: (text) => onChange({ ...value, [part]: text }),
      onBlur,
      isInvalid: error !== undefined,
      inputMode: part === 'feet' ? 'numeric' : 'decimal',
    };
  }

  if (units === 'metric') {
    return (
      <TextField
        {...getInputProps('centimeters')}
        ref={ref}
        label="Height"
        unit="cm"
        error={error?.message}
        autoFocus={autoFocus}
      />
    );
  }

  return (
    <View className="gap-1.5">
      <Columns>
        <TextField
          {...getInputProps('feet')}
          ref={ref}
          label="Height (feet)"
          unit="ft"
          autoFocus={autoFocus}
        />
        <TextField {...getInputProps('inches')} label="Height (inches)" unit="in" />
      </Columns>
      {error?.message && <FieldError message={error.message} />}
    </View>
  );
}
