import type { Session } from '@/lib/database/database';

import type { SampleOptions } from './sample-options';

export async function insertSampleHistory(
  _session: Session,
  _options: SampleOptions,
): Promise<void> {}
