import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/locale';

import { UNIT_SYSTEM_LABELS } from './labels';

const EXAMPLES: Record<UnitSystem, string> = {
  metric: 'Kilometres, kilograms, litres',
  imperial: 'Miles, pounds, fluid ounces',
};

interface UnitsPickerProps {
  value: UnitSystem;
  onChange(units: UnitSystem): void;
}

export function UnitsPicker({ value, onChange }: UnitsPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Units" className="gap-2">
      {UNIT_SYSTEMS.map((units) => (
        <OptionCard
          key={units}
          title={UNIT_SYSTEM_LABELS[units]}
          subtitle={EXAMPLES[units]}
          isSelected={units === value}
          onPress={() => onChange(units)}
        />
      ))}
    </View>
  );
}
