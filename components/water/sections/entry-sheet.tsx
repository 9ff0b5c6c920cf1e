import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/runtime-context';
import { toClockTime } from '@/domain/clock-time';
import { getFieldUnit } from '@/domain/input/fields';
import { createEntrySchema } from '@/domain/water/entry-schema';
import {
  getEditedEntryTimeMs,
  type WaterEntry,
  type WaterEntryDraft,
} from '@/domain/water/water-entry';
import type { Action } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useInputRules } from '@/hooks/use-input-rules';
import { useTextForm } from '@/hooks/use-text-form';
import { useToday } from '@/hooks/use-today';

interface EntrySheetProps {
  draft: WaterEntryDraft;
  isOpen: boolean;
  onClose(): void;
  submitEntry: Action<WaterEntry>;
  deleteEntry: Action<WaterEntry>;
}

export function EntrySheet({
  draft,
  isOpen,
  onClose,
  submitEntry,
  deleteEntry,
}: EntrySheetProps): ReactElement {
  const { clock, TimePicker } = useServices();
  const today = useToday();
  const { units, formatRelativeDate } = useFormatter();
  const rules = useInputRules(units);
  const unit = getFieldUnit('waterEntryMl', units);
  const savedEntry = draft.ml === undefined ? null : { ...draft, ml: draft.ml };
  const { control, formState, handleSubmit } = useTextForm(
    createEntrySchema(rules, draft, () => clock.now()),
    {
      ml: savedEntry ? rules.formatFieldText('waterEntryMl', savedEntry.ml) : '',
      clockTime: toClockTime(draft.atMs),
    },
  );
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'clockTime' });
  const submit = handleSubmit(({ ml, clockTime }) =>
    submitEntry.run({ ...draft, ml, atMs: getEditedEntryTimeMs(draft, clockTime) }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={savedEntry ? 'Edit drink' : 'Add a drink'}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <Columns>
          {savedEntry && (
            <Button label="Delete" variant="danger" onPress={() => deleteEntry.run(savedEntry)} />
          )}
          <Button
            label={savedEntry ? 'Save' : 'Add'}
            isLoading={submitEntry.isPending}
            onPress={() => void submit()}
          />
        </Columns>
      }
    >
      <FormTextField
        control={control}
        name="ml"
        label="Amount"
        unit={unit.label}
        inputMode={unit.fractionDigits > 0 ? 'decimal' : 'numeric'}
        autoFocus={!savedEntry}
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <ListGroup>
        <ListRow
          title="Time"
          subtitle={formatRelativeDate(draft.date, today)}
          trailing={
            <TimePicker
              accessibilityLabel="Time"
              time={timeField.value}
              onChange={timeField.onChange}
            />
          }
        />
      </ListGroup>
      {timeState.error?.message && <FieldError message={timeState.error.message} />}
    </Sheet>
  );
}
