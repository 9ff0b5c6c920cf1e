import type { Session } from '@/lib/database/database';

import type { SampleOptions } from './sample-options';

export async function insertSamplePlans(
  _session: Session,
  _options: SampleOptions,
): Promise<void> {}
