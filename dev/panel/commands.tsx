import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { PanelGroup } from './panel-group';

interface CommandsProps {
  title: string;
  /** Each key is a button's label. */
  commands: Record<string, () => unknown>;
}

export function Commands({ title, commands }: CommandsProps): ReactElement {
  const [runningLabel, setRunningLabel] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runCommand(label: string, command: () => unknown): Promise<void> {
    setRunningLabel(label);
    setErrorMessage(null);
    try {
      await command();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setRunningLabel(null);
  }

  return (
    <PanelGroup title={title}>
      {Object.entries(commands).map(([label, command]) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          size="compact"
          isLoading={label === runningLabel}
          onPress={() => void runCommand(label, command)}
        />
      ))}
      {errorMessage && <Text color="danger">{errorMessage}</Text>}
    </PanelGroup>
  );
}
