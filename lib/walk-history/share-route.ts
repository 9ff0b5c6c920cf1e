import { lightFormat } from 'date-fns/lightFormat';

import { buildGpx } from '@/domain/walk-history/gpx';

import { listRouteFixes } from '../database/repositories/walk-logs';
import type { Walk } from '../database/repositories/walks';
import type { RuntimeCore } from '../runtime/core';

/** Opens the share sheet with the route of `walk` as a GPX track called `name`. */
export async function shareRoute(
  { database, services }: RuntimeCore,
  walk: Walk,
  name: string,
): Promise<void> {
  const fixes = await database.read((session) => listRouteFixes(session, walk.id));
  const fileName = `paceful-${walk.type}-${lightFormat(walk.startedAtMs, 'yyyy-MM-dd-HHmm')}.gpx`;
  const file = await services.files.createExportFile(fileName, 'application/gpx+xml');
  await file.append(buildGpx({ name, type: walk.type, fixes }));
  await file.share();
}
