import { Buffer } from 'node:buffer';

/** Creates a `PickedFile` from text or bytes. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export class MemoryFiles {
  /** The text of each exported file that is still on the phone, by file name. */
  readonly temporaryFiles = new Map();
  /** `{ fileName, mimeType, text }` for each time the share sheet opened. */
  readonly sharedFiles = [];
  /** The `PickedFile` that the picker returns. Null cancels the picker. */
  fileToPick = null;
  /** When set, `append` rejects with it, as on a full disk. */
  writeError = null;

  async createExportFile(fileName, mimeType) {
    this.temporaryFiles.set(fileName, '');
    return {
      append: async (text) => {
        if (this.writeError) throw this.writeError;
        this.temporaryFiles.set(fileName, this.temporaryFiles.get(fileName) + text);
      },
      share: async () => {
        this.sharedFiles.push({ fileName, mimeType, text: this.temporaryFiles.get(fileName) });
      },
    };
  }

  async pickFile() {
    return this.fileToPick;
  }

  async deleteTemporaryFiles() {
    this.temporaryFiles.clear();
  }
}
