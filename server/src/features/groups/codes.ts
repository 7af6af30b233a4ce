import { GROUP_CODE_ALPHABET, GROUP_CODE_LENGTH } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { randomCode } from '../../platform/hashing';

export function findGroupByCode(db: Db, code: string): Promise<{ id: string } | undefined> {
  return db.selectFrom('groups').select('id').where('code', '=', code).executeTakeFirst();
}

export async function unusedCode(db: Db): Promise<string> {
  const code = randomCode({ alphabet: GROUP_CODE_ALPHABET, length: GROUP_CODE_LENGTH });
  return (await findGroupByCode(db, code)) ? unusedCode(db) : code;
}

export async function replaceCode(db: Db, groupId: string): Promise<string> {
  const code = await unusedCode(db);
  await db.updateTable('groups').set({ code }).where('id', '=', groupId).execute();
  return code;
}
