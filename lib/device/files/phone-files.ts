import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFile, Files, PickedFile } from './files';

const TEMPORARY_DIRECTORY_NAME = 'transfers';
const PICKED_FILE_NAME = 'picked-file';

/** Keeps all its files in one cache directory, which neither platform includes in cloud backups. */
export function createPhoneFiles(): Files {
  return { createExportFile, pickFile, deleteTemporaryFiles };
}

async function createExportFile(fileName: string, mimeType: string): Promise<ExportFile> {
  const file = new File(createTemporaryDirectory(), fileName);
  file.create({ overwrite: true });
  return {
    append: async (text) => file.write(text, { append: true }),
    share: () => shareAsync(file.uri, { mimeType }),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // There is no type filter, because cloud drives and mail apps label JSON inconsistently.
  // The iOS picker always returns a copy. Android's returns a content URI, which may not seek.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return null;
  const file = new File(createTemporaryDirectory(), PICKED_FILE_NAME);
  await new File(uri).move(file, { overwrite: true });
  return { sizeBytes: file.size, readBytes: (offset, length) => readBytes(file, offset, length) };
}

async function readBytes(file: File, offset: number, length: number): Promise<Uint8Array> {
  // File handles are synchronous. The timer lets React render between two reads.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  createTemporaryDirectory().delete();
}

function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}
