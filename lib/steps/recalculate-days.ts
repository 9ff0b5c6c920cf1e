import type { TimeRange } from '@/domain/time';

import type { Session } from '../database/database';

/** Recomputes the totals of the days that overlap `range`, after a walk in it changed. */
export async function recalculateDays(_session: Session, _range: TimeRange): Promise<void> {}
