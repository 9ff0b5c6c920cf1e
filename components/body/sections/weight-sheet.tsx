import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { Button } from '@/components/ui/button';
import { Calendar } from '@/components/ui/calendar';
import { Columns } from '@/components/ui/columns';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useProfile } from '@/contexts/profile-context';
import { useServices } from '@/contexts/runtime-context';
import type { WeightEntry } from '@/domain/body/weight-entry';
import type { DateKey } from '@/domain/time';
import { getDisplayUnit } from '@/domain/units/display-units';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useInputRules } from '@/hooks/use-input-rules';
import { useTextForm } from '@/hooks/use-text-form';
import { useToday } from '@/hooks/use-today';
import { findWeightEntryOn } from '@/lib/database/repositories/weight';
import { weightEntries } from '@/lib/database/schema/weight';

import { useWeightActions } from '../use-weight-actions';

const ONLY_ENTRY_NOTE =
  'This is your only weight, and your BMI and calories need one. You can change it, but not delete it.';

interface WeightSheetProps {
  isOpen: boolean;
  /** Null adds a weight. Change the sheet's `key` to reset its fields. */
  entry: WeightEntry | null;
  isOnlyEntry: boolean;
  onClose: () => void;
}

export function WeightSheet({
  isOpen,
  entry,
  isOnlyEntry,
  onClose,
}: WeightSheetProps): ReactElement {
  const { units, weightKg } = useProfile();
  const formatter = useFormatter();
  const rules = useInputRules(units);
  const today = useToday();
  // After travelling west, a stored date can be later than today.
  const initialDate = entry && entry.date < today ? entry.date : today;
  const initialKg = entry?.kg ?? weightKg;
  const [date, setDate] = useState(initialDate);
  const { control, formState, handleSubmit } = useTextForm(
    object({ kg: rules.createFieldSchema('weightKg', initialKg) }),
    { kg: rules.formatFieldText('weightKg', initialKg) },
  );
  const { save, remove } = useWeightActions(entry, onClose);
  const { data: storedEntry } = useDatabaseQuery({
    queryKey: ['weight-entry', date],
    tables: [weightEntries],
    read: (session) => findWeightEntryOn(session, date),
    // Otherwise the weight that was just saved would be reported while the sheet closes.
    enabled: isOpen && !save.isPending,
  });
  const conflictingEntry = storedEntry?.id === entry?.id ? null : storedEntry;
  const submit = handleSubmit(({ kg }) => save.run({ date, kg }));

  return (
    <Sheet
      isOpen={isOpen}
      title={entry ? 'Edit weight' : 'Add weight'}
      hasUnsavedInput={formState.isDirty || date !== initialDate}
      onClose={onClose}
      footer={
        <Columns>
          {entry && !isOnlyEntry && (
            <Button label="Delete" variant="danger" onPress={() => remove.run(entry)} />
          )}
          <Button
            label={conflictingEntry ? 'Replace' : 'Save'}
            isLoading={save.isPending}
            onPress={() => submit()}
          />
        </Columns>
      }
    >
      <FormTextField
        control={control}
        name="kg"
        label="Weight"
        unit={getDisplayUnit('weight', units).label}
        hint={entry && isOnlyEntry ? ONLY_ENTRY_NOTE : undefined}
        inputMode="decimal"
        autoFocus={!entry}
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <DateField date={date} onChange={setDate} />
      {conflictingEntry && (
        <Notice
          message={`You already have ${formatter.formatMetric('weight', conflictingEntry.kg)} for ${
            date === today ? 'today' : formatter.formatShortDate(date, today)
          }. Each day keeps one weight, so this one will replace it.`}
        />
      )}
    </Sheet>
  );
}

interface DateFieldProps {
  date: DateKey;
  onChange: (date: DateKey) => void;
}

/** A row that expands into a calendar of the days up to today. */
function DateField({ date, onChange }: DateFieldProps): ReactElement {
  const { locale } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Date"
          value={formatter.formatRelativeDate(date, today)}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
          }
          accessibilityHint={isExpanded ? 'Hides the calendar' : 'Shows a calendar'}
          onPress={() => {
            Keyboard.dismiss();
            setIsExpanded(!isExpanded);
          }}
        />
      </ListGroup>
      {isExpanded && (
        <Calendar
          selectedDate={date}
          maxDate={today}
          firstWeekday={locale.firstWeekday}
          languageTag={locale.languageTag}
          onSelectDate={(selectedDate) => {
            onChange(selectedDate);
            setIsExpanded(false);
          }}
        />
      )}
    </>
  );
}
