import fs from 'node:fs';
import path from 'node:path';

import { createBackup } from '@/lib/backup/create-backup';
import { restoreBackup } from '@/lib/backup/restore-backup';
import { startRuntime } from '@/lib/runtime/runtime';

import { createPickedFile } from './fakes/memory-files';
import { createTestPhone } from './test-phone';

const FIXTURE_PATH = path.join(__dirname, 'fixtures', 'backup-v1.json');

export function readFixture() {
  return fs.readFileSync(FIXTURE_PATH, 'utf8');
}

/**
 * Starts a runtime whose services then stay stopped. Running services add today's row and
 * other rows of their own, which would blur a comparison of the tables.
 */
export async function createIdleRuntime(phoneOptions = { profile: null }) {
  const phone = await createTestPhone(phoneOptions);
  const runtime = await startRuntime(phone);
  await runtime.stop();
  return { phone, runtime: { ...runtime, start: jest.fn(), stop: jest.fn() } };
}

export async function backUpToText({ phone, runtime }) {
  const { file } = await createBackup(runtime);
  await file.share();
  return phone.files.sharedFiles.at(-1).text;
}

export function restoreContent({ runtime }, content, control = undefined) {
  return restoreBackup(runtime, createPickedFile(content), control);
}
