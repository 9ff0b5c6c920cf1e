import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';

import { RestoreSheet } from './restore-sheet';

export function RestoreButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Restore a backup" variant="text" onPress={() => setIsOpen(true)} />
      <RestoreSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
