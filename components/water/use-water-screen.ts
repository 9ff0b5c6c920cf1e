import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import type { DateKey } from '@/domain/time';
import {
  getNewEntryTimeMs,
  type WaterEntry,
  type WaterEntryDraft,
} from '@/domain/water/water-entry';
import { type Action, useAction } from '@/hooks/use-action';
import { type Editor, useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { deleteWaterEntry } from '@/lib/database/repositories/water';
import { saveWaterEntry } from '@/lib/water/save-water-entry';

interface WaterScreenState {
  date: DateKey;
  selectDate(date: DateKey): void;
  /** The date whose goal was reached on this screen, or null. */
  celebratedDate: DateKey | null;
  editor: Editor<WaterEntryDraft>;
  addAmount(ml: number): void;
  openCustomAmount(): void;
  submitEntry: Action<WaterEntry>;
  deleteEntry: Action<WaterEntry>;
}

export function useWaterScreen(): WaterScreenState {
  const runtime = useRuntime();
  const { clock, createId, haptics } = runtime.services;
  const today = useToday();
  const { formatMetric, formatSpokenMetric } = useFormatter();
  const { showToast } = useToast();
  const editor = useEditor<WaterEntryDraft>();
  // Null follows today across midnight.
  const [earlierDate, setEarlierDate] = useState<DateKey | null>(null);
  const [celebratedDate, setCelebratedDate] = useState<DateKey | null>(null);
  const date = earlierDate ?? today;

  async function saveEntry(entry: WaterEntry): Promise<void> {
    const { shouldCelebrate } = await saveWaterEntry(runtime, entry);
    AccessibilityInfo.announceForAccessibility(`Saved ${formatSpokenMetric('water', entry.ml)}`);
    if (!shouldCelebrate) return;
    haptics.play('success');
    showToast({ message: 'You reached your water goal. Well done!' });
    setCelebratedDate(entry.date);
  }

  const addEntry = useAction(saveEntry, { allowsConcurrentCalls: true });
  const submitEntry = useAction(saveEntry, { onSuccess: editor.close });
  const deleteEntry = useAction(
    ({ id }: WaterEntry) => runtime.database.write((session) => deleteWaterEntry(session, id)),
    {
      onSuccess: (_result, entry) => {
        editor.close();
        showToast({
          message: `Deleted ${formatMetric('water', entry.ml)}`,
          action: { label: 'Undo', onPress: () => addEntry.run(entry) },
        });
      },
    },
  );

  function createDraft(): WaterEntryDraft {
    return { id: createId(), date, atMs: getNewEntryTimeMs(date, clock.now()) };
  }

  return {
    date,
    celebratedDate,
    editor,
    submitEntry,
    deleteEntry,
    selectDate: (selectedDate) => setEarlierDate(selectedDate < today ? selectedDate : null),
    openCustomAmount: () => editor.open(createDraft()),
    addAmount: (ml) => {
      haptics.play('impact');
      addEntry.run({ ...createDraft(), ml });
    },
  };
}
