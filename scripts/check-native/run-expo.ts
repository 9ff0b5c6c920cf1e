import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
export const PLACEHOLDER_MAP_KEY = 'placeholder-map-key';

/** The results must not depend on the developer's .env file or on a network. */
const CHECK_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.paceful.invalid',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: PLACEHOLDER_MAP_KEY,
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: PLACEHOLDER_MAP_KEY,
};

/** Runs the Expo CLI in `directory` and returns its standard output. */
export function runExpo(args: string[], directory = REPOSITORY_ROOT): string {
  return runScript('expo/bin/cli', args, directory);
}

/** Runs a command of Expo's autolinking for `platform` and returns its parsed result. */
export function runAutolinking<Result>(command: string, platform: 'android' | 'apple'): Result {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', args, REPOSITORY_ROOT)) as Result;
}

function runScript(moduleName: string, args: string[], directory: string): string {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...args], {
    cwd: directory,
    env: { ...process.env, ...CHECK_ENVIRONMENT },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
