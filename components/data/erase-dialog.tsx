import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { useAction } from '@/hooks/use-action';
import { eraseAllData } from '@/lib/erase/erase-all-data';

import { useClearInactiveQueries } from './use-clear-inactive-queries';

interface EraseDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

/** It needs no closing on success: without a profile, onboarding replaces the screen. */
export function EraseDialog({ isOpen, onClose }: EraseDialogProps): ReactElement {
  const runtime = useRuntime();
  const { showToast } = useToast();
  const clearInactiveQueries = useClearInactiveQueries();
  const erase = useAction(() => eraseAllData(runtime).finally(clearInactiveQueries), {
    failureMessage: 'Couldn’t erase everything.',
    onSuccess: () => showToast({ message: 'All data erased' }),
  });

  return (
    <Dialog
      isOpen={isOpen}
      icon="trash"
      title="Erase all data?"
      message="Your steps, walks, plans, water, weight and settings will be removed from Paceful for good. Your purchases stay."
      confirmLabel="Erase everything"
      cancelLabel={erase.isPending ? null : 'Keep my data'}
      isDestructive
      isLoading={erase.isPending}
      onConfirm={() => erase.run()}
      onCancel={() => {
        if (!erase.isPending) onClose();
      }}
    />
  );
}
