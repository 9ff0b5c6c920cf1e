import { parseArgs } from 'node:util';

import { checkAndroidProject } from './check-android';
import { checkBundles } from './check-bundles';
import { checkIosProject } from './check-ios';
import { inspectNativeProjects } from './prebuild';

async function checkNativeBuild(): Promise<void> {
  const { values } = parseArgs({ options: { 'skip-bundles': { type: 'boolean' } } });
  await inspectNativeProjects(async (projectDirectory) => {
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
  });
  if (!values['skip-bundles']) checkBundles();
}

checkNativeBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
