import { BackupError, type BackupProblem } from '@/domain/backup/backup-error';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-format';

interface RestoreMessage {
  title: string;
  message: string;
}

const DAMAGED_TITLE = 'This backup is damaged';

const MESSAGES: Record<BackupProblem, [title: string, cause: string]> = {
  empty: ['This file is empty', 'It may not have finished downloading'],
  oversized: ['This file is too large', `A backup can be up to ${MAX_BACKUP_BYTES / 1e9} GB`],
  utf16: ['Couldn’t read this file', 'It was saved as UTF-16 text. Save it as UTF-8 instead'],
  foreign: [
    'This isn’t a Paceful backup',
    'Look for a file whose name starts with “paceful-backup”',
  ],
  newer: ['This backup is from a newer Paceful', 'Update the app, then try again'],
  truncated: [
    'This backup is incomplete',
    'The file ends early. Download or copy it again, then retry',
  ],
  'invalid-json': [DAMAGED_TITLE, 'Part of it can’t be read'],
  'unexpected-entry': [DAMAGED_TITLE, 'It holds something that Paceful doesn’t know'],
  'missing-entry': [DAMAGED_TITLE, 'Part of it is missing'],
  'wrong-type': [DAMAGED_TITLE, 'It holds the wrong kind of value'],
  'impossible-value': [DAMAGED_TITLE, 'It holds an impossible value'],
  'row-count': [DAMAGED_TITLE, 'Entries were added or removed'],
  'duplicate-row': [DAMAGED_TITLE, 'It holds the same entry twice'],
  'broken-reference': [DAMAGED_TITLE, 'An entry belongs to something that isn’t in the file'],
  'no-profile': [DAMAGED_TITLE, 'It has no profile'],
};

export function describeRestoreError(error: Error): RestoreMessage {
  if (!(error instanceof BackupError)) {
    return {
      title: 'Couldn’t restore',
      message: 'Your phone may be out of space. Free some up and try again.',
    };
  }
  const [title, cause] = MESSAGES[error.problem];
  const location = error.location ? ` (${error.location})` : '';
  return { title, message: `${cause}${location}. Nothing on this phone was changed.` };
}
