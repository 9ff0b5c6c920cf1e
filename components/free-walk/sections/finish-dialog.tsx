import type { ReactElement } from 'react';

import { useWalkEnding } from '@/components/active-walk/use-walk-ending';
import { Dialog } from '@/components/ui/dialog';

interface FinishDialogProps {
  isOpen: boolean;
  /** "walk", "run" or "hike". */
  noun: string;
  onCancel(): void;
}

/** Confirms Finish. The walk keeps recording until then. */
export function FinishDialog({ isOpen, noun, onCancel }: FinishDialogProps): ReactElement {
  const { finish, discard, isAccidental } = useWalkEnding();
  const sharedProps = { isOpen, onCancel, cancelLabel: 'Not yet' };
  return isAccidental ? (
    <Dialog
      {...sharedProps}
      icon="trash"
      title={`Discard this ${noun}?`}
      message="It has only just started, and has no steps yet."
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => discard.run()}
      secondaryAction={{ label: 'Save anyway', onPress: () => finish.run() }}
    />
  ) : (
    <Dialog
      {...sharedProps}
      icon="flag"
      title={`Finish your ${noun}?`}
      message="It will be saved to your walks."
      confirmLabel="Finish and save"
      isLoading={finish.isPending}
      onConfirm={() => finish.run()}
    />
  );
}
