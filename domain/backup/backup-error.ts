export type BackupProblem =
  | 'empty'
  | 'oversized'
  | 'utf16'
  | 'foreign'
  | 'newer'
  | 'truncated'
  | 'invalid-json'
  | 'unexpected-entry'
  | 'missing-entry'
  | 'wrong-type'
  | 'impossible-value'
  | 'row-count'
  | 'duplicate-row'
  | 'broken-reference'
  | 'no-profile';

/** The file cannot be restored. `location` names the entry, such as "walks.steps, row 3". */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly location?: string,
  ) {
    super(`Invalid backup (${problem})${location ? ` at ${location}` : ''}`);
  }
}
