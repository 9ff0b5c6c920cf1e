import { BACKUP_FORMAT, BACKUP_VERSION, type BackupSummary, type Block } from './backup-format';
import { encodeBlock } from './block-codec';

/** Produces the JSON text of a backup in pieces. The blocks of one table must be consecutive. */
export class BackupWriter {
  private openTableName: string | null = null;

  writeHeader(summary: BackupSummary): string {
    const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...summary });
    return `${header.slice(0, -1)},"tables":{`;
  }

  writeBlock(block: Block): string {
    const blockJson = JSON.stringify(encodeBlock(block));
    if (block.table.name === this.openTableName) return `,\n${blockJson}`;
    const separator = this.openTableName === null ? '' : '],';
    this.openTableName = block.table.name;
    return `${separator}\n${JSON.stringify(block.table.name)}:[\n${blockJson}`;
  }

  writeFooter(): string {
    return `${this.openTableName === null ? '' : ']'}}}\n`;
  }
}
