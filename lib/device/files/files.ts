/** A file in the app's export directory that is written in pieces and then shared. */
export interface ExportFile {
  append(text: string): Promise<void>;
  /** Opens the share sheet and resolves when it closes. */
  share(): Promise<void>;
}

export interface Files {
  createExportFile(fileName: string, mimeType: string): Promise<ExportFile>;
  /** Deletes every exported file and every copy of a picked file. */
  deleteTemporaryFiles(): Promise<void>;
}
