import { type ReactElement, useMemo, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { StepperField } from '@/components/ui/stepper-field';
import { useServices } from '@/contexts/runtime-context';
import { describeGoal } from '@/domain/format/describe-goal';
import { createFormatter } from '@/domain/format/formatter';
import { getFieldUnit } from '@/domain/input/fields';
import { getAdjacentGoal, type GoalField, METRIC_BY_GOAL_FIELD } from '@/domain/input/goal-fields';
import { INPUT_LIMITS } from '@/domain/input/limits';
import type { UnitSystem } from '@/domain/locale';
import type { BodyMeasurements } from '@/domain/profile';
import { useInputRules } from '@/hooks/use-input-rules';

interface GoalStepperProps<Text extends FieldValues, Output> {
  control: Control<Text, unknown, Output>;
  name: FieldPath<Text>;
  goalField: GoalField;
  /** The stored value from which − and + start while the text is invalid. */
  fallbackValue: number;
  units: UnitSystem;
  body: BodyMeasurements;
}

/** A daily goal that can be typed or stepped, for onboarding and Settings. */
export function GoalStepper<Text extends FieldValues, Output>({
  control,
  name,
  goalField,
  fallbackValue,
  units,
  body,
}: GoalStepperProps<Text, Output>): ReactElement {
  const { locale, haptics } = useServices();
  const formatter = useMemo(() => createFormatter(locale, units), [locale, units]);
  const rules = useInputRules(units);
  const { field, fieldState } = useController({ control, name });
  const [isTyping, setIsTyping] = useState(false);
  const metric = METRIC_BY_GOAL_FIELD[goalField];
  const parsed = rules.parseField(goalField, field.value);
  const value = 'value' in parsed ? parsed.value : null;
  const unit = getFieldUnit(goalField, units);

  function getAdjacentText(direction: 1 | -1): string {
    const adjacentGoal = getAdjacentGoal(goalField, value ?? fallbackValue, direction, units);
    return rules.formatFieldText(goalField, adjacentGoal);
  }

  function isAtLimit(limit: 'min' | 'max'): boolean {
    const limitText = rules.formatFieldText(goalField, INPUT_LIMITS[goalField][limit]);
    return value !== null && rules.formatFieldText(goalField, value) === limitText;
  }

  function adjustGoal(direction: 1 | -1): void {
    haptics.play('selection');
    setIsTyping(false);
    field.onChange(getAdjacentText(direction));
  }

  return (
    <StepperField
      {...METRIC_STYLES[metric]}
      value={
        isTyping || value === null ? field.value : formatter.formatMetricParts(metric, value).value
      }
      inputMode={unit.fractionDigits > 0 ? 'decimal' : 'numeric'}
      onChangeText={(text) => {
        setIsTyping(true);
        field.onChange(text);
      }}
      onBlur={() => setIsTyping(false)}
      onDecrement={() => adjustGoal(-1)}
      onIncrement={() => adjustGoal(1)}
      canDecrement={!isAtLimit('min')}
      canIncrement={!isAtLimit('max')}
      caption={value === null ? unit.label : describeGoal(goalField, value, body, formatter)}
      error={fieldState.error?.message}
    />
  );
}
