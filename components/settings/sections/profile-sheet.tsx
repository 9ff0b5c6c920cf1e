import type { ReactElement } from 'react';

import { BodyFields } from '@/components/profile/body-fields';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { useRuntime } from '@/contexts/runtime-context';
import {
  type BodyText,
  type BodyValues,
  createBodySchema,
  formatBodyText,
  getAgeYears,
} from '@/domain/input/body-form';
import { useAction } from '@/hooks/use-action';
import { useInputRules } from '@/hooks/use-input-rules';
import { useTextForm } from '@/hooks/use-text-form';
import { useToday } from '@/hooks/use-today';
import { saveBodyValues } from '@/lib/profile/save-body-values';

interface ProfileSheetProps {
  focusedField: keyof BodyText;
  isOpen: boolean;
  onClose(): void;
}

export function ProfileSheet({ focusedField, isOpen, onClose }: ProfileSheetProps): ReactElement {
  const runtime = useRuntime();
  const profile = useProfile();
  const ageYears = getAgeYears(profile.birthYear, useToday());
  const rules = useInputRules(profile.units);
  const save = useAction((values: BodyValues) => saveBodyValues(runtime, values), {
    onSuccess: onClose,
  });
  const { control, formState, handleSubmit } = useTextForm(
    createBodySchema(rules, profile),
    formatBodyText(rules, { ...profile, ageYears }),
  );
  const submit = handleSubmit((values) => save.run(values));

  return (
    <Sheet
      isOpen={isOpen}
      title="About you"
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save" isLoading={save.isPending} onPress={() => void submit()} />}
    >
      <BodyFields control={control} units={profile.units} focusedField={focusedField} />
      <Text variant="caption" color="muted" className="text-center">
        A new weight is added to your history for today.
      </Text>
    </Sheet>
  );
}
