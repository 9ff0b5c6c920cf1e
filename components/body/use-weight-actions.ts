import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import type { DatedWeight, WeightEntry } from '@/domain/body/weight-entry';
import { type Action, useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { deleteWeight, restoreWeight, saveWeight } from '@/lib/body/save-weight';
import { findWeightEntryOn } from '@/lib/database/repositories/weight';

interface WeightActions {
  save: Action<DatedWeight>;
  remove: Action<WeightEntry>;
}

/** Saves or deletes a weight, and offers Undo whenever that removed a stored one. */
export function useWeightActions(
  editedEntry: WeightEntry | null,
  onDone: () => void,
): WeightActions {
  const { database, services } = useRuntime();
  const { showToast } = useToast();
  const formatter = useFormatter();
  const today = useToday();

  const restore = useAction((entries: WeightEntry[]) =>
    database.write(async (session) => {
      for (const entry of entries) await restoreWeight(session, entry, today);
    }),
  );

  function offerUndo(message: string, entries: WeightEntry[]): void {
    showToast({ message, action: { label: 'Undo', onPress: () => restore.run(entries) } });
  }

  const save = useAction(
    (weight: DatedWeight) =>
      database.write(async (session) => {
        const storedEntry = await findWeightEntryOn(session, weight.date);
        await saveWeight(session, { ...weight, id: editedEntry?.id ?? services.createId() }, today);
        return storedEntry?.id === editedEntry?.id ? null : storedEntry;
      }),
    {
      onSuccess: (replacedEntry) => {
        services.haptics.play('success');
        onDone();
        if (!replacedEntry) return;
        const message = `Replaced ${formatter.formatMetric('weight', replacedEntry.kg)}`;
        offerUndo(message, editedEntry ? [editedEntry, replacedEntry] : [replacedEntry]);
      },
    },
  );

  const remove = useAction(
    (entry: WeightEntry) => database.write((session) => deleteWeight(session, entry.id, today)),
    {
      failureMessage: 'Couldn’t delete that weight.',
      onSuccess: (_result, entry) => {
        onDone();
        offerUndo(`Deleted ${formatter.formatMetric('weight', entry.kg)}`, [entry]);
      },
    },
  );

  return { save, remove };
}
