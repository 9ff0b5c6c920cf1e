import { JSONParser, type ParsedElementInfo } from '@streamparser/json';

import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSummary,
  type Block,
  type TableSpec,
} from './backup-format';
import { ContentValidator } from './content-validator';
import { createValueCheck } from './value-rules';

const HEADER_KEYS = ['format', 'version', 'createdAtMs', 'rowCounts'] as const;
const PARSED_PATHS = [...HEADER_KEYS.map((key) => `$.${key}`), '$.tables.*.*'];
/** Bounds the parser's memory. An indented block of the widest table takes under 1 MB. */
const MAX_BYTES_BETWEEN_VALUES = 4_000_000;

const checkCreationTime = createValueCheck({
  name: 'createdAtMs',
  type: 'integer',
  isNullable: false,
});

/** Parses and validates a backup chunk by chunk. Both methods throw `BackupError`. */
export class BackupReader<Table extends TableSpec> {
  private readonly parser = new JSONParser({ paths: PARSED_PATHS, keepStack: false });
  private readonly validator: ContentValidator<Table>;
  private readonly header: Record<string, unknown> = {};
  private completedBlocks: Block<Table>[] = [];
  /** Held until the header is known: with sorted keys, a newer `version` follows the tables. */
  private contentError: BackupError | null = null;
  private byteCount = 0;
  private byteCountAtLastValue = 0;

  constructor(tables: readonly Table[]) {
    this.validator = new ContentValidator(tables);
    this.parser.onValue = (element) => this.acceptValue(element);
  }

  /** Returns the valid blocks that `chunk` completes. */
  write(chunk: Uint8Array): Block<Table>[] {
    if (this.byteCount === 0 && hasUtf16ByteOrderMark(chunk)) throw new BackupError('utf16');
    this.byteCount += chunk.length;
    this.completedBlocks = [];
    try {
      this.parser.write(chunk);
    } catch {
      throw this.createSyntaxError();
    }
    if (this.byteCount - this.byteCountAtLastValue > MAX_BYTES_BETWEEN_VALUES) {
      throw this.createSyntaxError();
    }
    if ('format' in this.header && 'version' in this.header) this.assertReadable();
    return this.completedBlocks;
  }

  finish(): BackupSummary {
    if (this.byteCount === 0) throw new BackupError('empty');
    try {
      if (!this.parser.isEnded) this.parser.end();
    } catch {
      throw new BackupError('truncated');
    }
    this.assertReadable();
    const { createdAtMs, rowCounts } = this.header;
    const problem = checkCreationTime(createdAtMs);
    if (problem) throw new BackupError(problem, 'createdAtMs');
    return { createdAtMs: Number(createdAtMs), rowCounts: this.validator.finish(rowCounts) };
  }

  private acceptValue({ key, value, stack }: ParsedElementInfo): void {
    this.byteCountAtLastValue = this.byteCount;
    const tableName = stack[2]?.key;
    if (tableName === undefined) this.header[String(key)] = value;
    else if (!this.contentError) this.acceptBlock(String(tableName), value);
  }

  private acceptBlock(tableName: string, encodedBlock: unknown): void {
    try {
      this.completedBlocks.push(this.validator.validateBlock(tableName, encodedBlock));
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      this.contentError = error;
    }
  }

  private assertReadable(): void {
    const { format, version } = this.header;
    if (format !== BACKUP_FORMAT) throw new BackupError('foreign');
    if (typeof version === 'number' && version > BACKUP_VERSION) throw new BackupError('newer');
    if (version !== BACKUP_VERSION) throw new BackupError('impossible-value', 'version');
    if (this.contentError) throw this.contentError;
  }

  private createSyntaxError(): BackupError {
    return new BackupError(this.header.format === BACKUP_FORMAT ? 'invalid-json' : 'foreign');
  }
}

function hasUtf16ByteOrderMark([first, second]: Uint8Array): boolean {
  return (first === 0xff && second === 0xfe) || (first === 0xfe && second === 0xff);
}
