/** A temporary file that is written in pieces, as UTF-8, and then shared. */
export interface ExportFile {
  append(text: string): Promise<void>;
  /** Opens the share sheet and resolves when it closes, whether or not the file was sent. */
  share(): Promise<void>;
}

/** A temporary copy of the file that the user chose. */
export interface PickedFile {
  sizeBytes: number;
  /** Returns at most `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface Files {
  /** Creates an empty file, replacing an earlier export with the same `fileName`. */
  createExportFile(fileName: string, mimeType: string): Promise<ExportFile>;
  /** Opens the file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported file and every copy of a picked file. */
  deleteTemporaryFiles(): Promise<void>;
}
