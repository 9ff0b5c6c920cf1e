import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { toDateKey } from '@/domain/date-keys';
import { useFormatter } from '@/hooks/use-formatter';
import { usePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-today';

import { BackupSheet } from './backup-sheet';
import { EraseDialog } from './erase-dialog';
import { ExportSheet } from './export-sheet';
import { RestoreSheet } from './restore-sheet';
import { useHasUnfinishedWalk } from './use-has-unfinished-walk';

type Panel = 'backup' | 'restore' | 'export' | 'erase';

export function DataSettingsSection(): ReactElement {
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const isWalking = useHasUnfinishedWalk();
  const lastBackupText = useLastBackupText();
  const closePanel = (): void => setOpenPanel(null);

  return (
    <>
      <ListGroup
        title="Your data"
        footnote={
          isWalking
            ? 'Finish your walk to back up, restore or erase.'
            : 'Your data stays on this phone and isn’t in its cloud backup, so back up now and then.'
        }
      >
        <ListRow
          title="Back up"
          subtitle={lastBackupText}
          icon="archive-outline"
          isDisabled={isWalking}
          onPress={() => setOpenPanel('backup')}
        />
        <ListRow
          title="Restore a backup"
          icon="folder-open-outline"
          isDisabled={isWalking}
          onPress={() => setOpenPanel('restore')}
        />
        <ListRow
          title="Export to a spreadsheet"
          icon="grid-outline"
          onPress={() => setOpenPanel('export')}
        />
        <ListRow
          title="Erase all data"
          icon="trash-outline"
          isDanger
          isDisabled={isWalking}
          onPress={() => setOpenPanel('erase')}
        />
      </ListGroup>
      <BackupSheet isOpen={openPanel === 'backup'} onClose={closePanel} />
      <RestoreSheet isOpen={openPanel === 'restore'} onClose={closePanel} />
      <ExportSheet isOpen={openPanel === 'export'} onClose={closePanel} />
      <EraseDialog isOpen={openPanel === 'erase'} onClose={closePanel} />
    </>
  );
}

function useLastBackupText(): string {
  const [lastBackupAtMs] = usePreference('lastBackupAtMs');
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  if (lastBackupAtMs === null) return 'No backup yet';
  return `Last backup: ${formatRelativeDate(toDateKey(lastBackupAtMs), today)}`;
}
