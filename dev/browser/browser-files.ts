import type { Files } from '@/lib/device/files/files';

export function createBrowserFiles(): Files {
  return {} as Files;
}
