import { createHmac } from 'node:crypto';
import { LIMITS, type RouteResponse } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { sha256 } from '../../platform/hashing';
import { secretNamed } from '../../platform/secrets';

const SEAL_LENGTH = 16;

/** Only members are given it, so it proves that a code was shared rather than guessed. */
export async function sealOf(db: Db, code: string): Promise<string> {
  return createHmac('sha256', await secretNamed(db, 'group-links'))
    .update(code)
    .digest('hex')
    .slice(0, SEAL_LENGTH);
}

/** Anyone may ask, so a code without its seal is not even looked up. */
export async function readLinkState(
  db: Db,
  code: string,
  seal: string,
): Promise<RouteResponse<'checkGroupLink'>['state']> {
  // Compared as hashes, so that the time taken gives nothing away.
  if (sha256(seal) !== sha256(await sealOf(db, code))) return 'unknown';
  const members = await db
    .selectFrom('groups')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'groups.chatId')
    .select('userId')
    .where('code', '=', code)
    .execute();
  if (members.length === 0) return 'dead';
  return members.length >= LIMITS.groupMembers ? 'full' : 'open';
}
