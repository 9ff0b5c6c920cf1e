import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createPhoneFiles } from '../phone-files';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createPhoneFiles();

async function shareText(...pieces) {
  const file = await files.createExportFile('walks.csv', 'text/csv');
  for (const piece of pieces) await file.append(piece);
  await file.share();
  return new File(shareAsync.mock.lastCall[0]);
}

function stagePickedFile(text) {
  const file = new File(Paths.cache, 'picker-copy.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

test('the appended pieces are shared with their type', async () => {
  const sharedFile = await shareText('a,', 'b');

  expect(await sharedFile.text()).toBe('a,b');
  expect(shareAsync).toHaveBeenLastCalledWith(sharedFile.uri, { mimeType: 'text/csv' });
});

test('a second export with the same name starts empty', async () => {
  await shareText('first');

  expect(await (await shareText('second')).text()).toBe('second');
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('only Android asks the picker for a copy', async () => {
  stagePickedFile('{}');

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    copyToCacheDirectory: Platform.OS === 'android',
  });
});

test('a picked file is read from an offset, up to its end', async () => {
  stagePickedFile('abcde');

  const file = await files.pickFile();

  expect(file.sizeBytes).toBe(5);
  expect(String.fromCharCode(...(await file.readBytes(3, 100)))).toBe('de');
});

test('deleting temporary files removes exports and picked copies', async () => {
  const sharedFile = await shareText('a');
  const pickerCopy = stagePickedFile('{}');
  const pickedFile = await files.pickFile();

  await files.deleteTemporaryFiles();

  expect([sharedFile.exists, pickerCopy.exists]).toEqual([false, false]);
  await expect(pickedFile.readBytes(0, 1)).rejects.toThrow();
});
