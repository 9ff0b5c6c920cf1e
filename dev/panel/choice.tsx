import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';

import { PanelGroup } from './panel-group';

interface ChoiceProps<Value> {
  title: string;
  values: readonly Value[];
  initialValue: Value;
  onChange(value: Value): void;
}

/** Selects one behaviour of a stand-in. */
export function Choice<Value extends string>({
  title,
  values,
  initialValue,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  function selectValue(value: Value): void {
    setSelectedValue(value);
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={title}>
      <PanelGroup title={title}>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </PanelGroup>
    </View>
  );
}
