import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useRuntime } from '@/contexts/runtime-context';

import { useLocationActions } from './use-location-actions';

interface LocationPromptProps {
  isOpen: boolean;
  /** Called after the system prompt, whatever the answer, or with false if the user skips it. */
  onContinue(isMapOn: boolean): void;
  onCancel(): void;
}

interface LocationPromptController {
  /** Opens the prompt if the system can still ask; otherwise continues at once, with the map on. */
  request(): void;
  promptProps: LocationPromptProps;
}

export function useLocationPrompt(
  onContinue: (isMapOn: boolean) => void,
): LocationPromptController {
  const { walkRecorder } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return {
    request() {
      if (walkRecorder.store.getState().locationAccess === 'unknown') setIsOpen(true);
      else onContinue(true);
    },
    promptProps: {
      isOpen,
      onCancel: () => setIsOpen(false),
      onContinue(isMapOn) {
        setIsOpen(false);
        onContinue(isMapOn);
      },
    },
  };
}

/** Explains why Paceful asks for location, before the system's own prompt. */
export function LocationPrompt({
  isOpen,
  onContinue,
  onCancel,
}: LocationPromptProps): ReactElement {
  const { prompt } = useLocationActions(() => onContinue(true));
  return (
    <Dialog
      isOpen={isOpen}
      icon="navigate"
      title="Map your route"
      message="Paceful uses your location only while you record, to draw your route and measure your pace. Your route stays on this phone."
      confirmLabel="Continue"
      onConfirm={() => prompt.run()}
      isLoading={prompt.isPending}
      secondaryAction={{ label: 'Start without a map', onPress: () => onContinue(false) }}
      cancelLabel={null}
      onCancel={onCancel}
    />
  );
}
