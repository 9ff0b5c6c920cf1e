import type { Session } from '../database';
import { installations } from '../schema/plans';

/** Returns the install id, and creates it when none is stored. Call it in a write. */
export async function ensureInstallId(session: Session, createId: () => string): Promise<string> {
  const installation = await session.select().from(installations).get();
  if (installation) return installation.id;
  const id = createId();
  await session.insert(installations).values({ id });
  return id;
}
