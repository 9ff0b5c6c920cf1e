import { getDocumentAsync } from 'expo-document-picker';

import type { ExportFile, Files, PickedFile } from '@/lib/device/files/files';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Shares a file by downloading it. Nothing is stored, so there is nothing to delete. */
export function createBrowserFiles(): Files {
  return { createExportFile, pickFile, deleteTemporaryFiles: async () => {} };
}

async function createExportFile(fileName: string, mimeType: string): Promise<ExportFile> {
  const parts: Blob[] = [];
  return {
    append: async (text) => void parts.push(new Blob([text])),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
