import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './run-expo';

/** `expo prebuild` edits these files, and resolves the app config's imports from their location. */
const COPIED_FILES = ['package.json', 'app.json', 'app.config.ts'];
const LINKED_DIRECTORIES = ['assets', 'lib', 'modules', 'node_modules', 'plugins', 'widgets'];

/** Generates both native projects in a temporary directory, which exists during `inspect`. */
export async function inspectNativeProjects(
  inspect: (projectDirectory: string) => Promise<void>,
): Promise<void> {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'paceful-prebuild-'));
  try {
    for (const name of COPIED_FILES) {
      fs.copyFileSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name));
    }
    for (const name of LINKED_DIRECTORIES) {
      fs.symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), 'junction');
    }
    runExpo(['prebuild', '--no-install'], directory);
    await inspect(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
