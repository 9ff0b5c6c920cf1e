import { type ReactElement, useState } from 'react';
import { object } from 'yup';

import { GoalStepper } from '@/components/profile/goal-stepper';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { computeDefaultGoals } from '@/domain/activity/default-goals';
import { type GoalField, hasDerivedGoals } from '@/domain/input/goal-fields';
import { useInputRules } from '@/hooks/use-input-rules';
import { useTextForm } from '@/hooks/use-text-form';

import { useChangeProfile } from '../use-change-profile';

const TITLES: Record<GoalField, string> = {
  stepGoal: 'Step goal',
  distanceGoalM: 'Distance goal',
  calorieGoal: 'Calorie goal',
  waterGoalMl: 'Water goal',
};

interface GoalSheetProps {
  field: GoalField;
  isOpen: boolean;
  onClose(): void;
}

export function GoalSheet({ field, isOpen, onClose }: GoalSheetProps): ReactElement {
  const profile = useProfile();
  const rules = useInputRules(profile.units);
  const saveGoals = useChangeProfile(onClose);
  const isStepGoal = field === 'stepGoal';
  const [shouldDeriveGoals, setShouldDeriveGoals] = useState(
    isStepGoal && hasDerivedGoals(profile),
  );
  const { control, formState, handleSubmit } = useTextForm(
    object({ goal: rules.createFieldSchema(field, profile[field]) }),
    { goal: rules.formatFieldText(field, profile[field]) },
  );
  const submit = handleSubmit(({ goal }) =>
    saveGoals.run({ [field]: goal, ...(shouldDeriveGoals && computeDefaultGoals(goal, profile)) }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={TITLES[field]}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" isLoading={saveGoals.isPending} onPress={() => void submit()} />}
    >
      <GoalStepper
        control={control}
        name="goal"
        goalField={field}
        fallbackValue={profile[field]}
        units={profile.units}
        body={profile}
      />
      {isStepGoal && (
        <ListGroup>
          <SwitchRow
            title="Match other goals"
            subtitle="Updates distance and calories"
            value={shouldDeriveGoals}
            onValueChange={setShouldDeriveGoals}
          />
        </ListGroup>
      )}
      <Text variant="caption" color="muted" className="text-center">
        Applies from today. Earlier days keep their goal.
      </Text>
    </Sheet>
  );
}
