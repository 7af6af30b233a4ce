import { prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Reading, Tx } from '../../platform/transaction';
import { TRAINEE_COLUMNS, type Trainee, traineeOf } from '../training/trainee';

export type CrewMember = Trainee & { joinedSeq: number; joinedOn: string };

/** A group with its members, in joining order. */
export type Crew = Tables['groups'] & { members: CrewMember[] };

// The same answer whether a group is missing or someone else's.
export const noSuchGroup = (): Error => notFound('group');

/** One query, since each member's ledger is in their row. */
const selectCrews = (db: Db) =>
  db
    .selectFrom('groups')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'groups.chatId')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select([...TRAINEE_COLUMNS, 'joinedSeq', 'joinedOn'])
    .select(['groups.id as groupId', 'groups.openFrom as groupOpenFrom', 'groups.chatId'])
    .select(['name', 'code', 'ownerId', 'firstMonday'])
    .orderBy('joinedSeq');

const selectCrew = prepared((db, groupId: string) => selectCrews(db).where('groups.id', '=', groupId));

const selectCrewsOf = prepared((db, userId: string) =>
  selectCrews(db).where(
    'groups.chatId',
    'in',
    db.selectFrom('chatMembers').select('chatId').where('userId', '=', userId),
  ),
);

function crewsIn(rows: Awaited<ReturnType<typeof selectCrew>>, nowMs: number): Crew[] {
  const crews = new Map<string, Crew>();
  for (const row of rows) {
    const { groupId: id, groupOpenFrom: openFrom, name, code, ownerId, chatId, firstMonday } = row;
    const crew = crews.get(id) ?? { id, name, code, ownerId, chatId, firstMonday, openFrom, members: [] };
    crew.members.push(
      Object.assign(traineeOf(row, nowMs), { joinedSeq: row.joinedSeq, joinedOn: row.joinedOn }),
    );
    crews.set(id, crew);
  }
  return [...crews.values()];
}

export async function findCrew({ db, nowMs }: Reading, groupId: string): Promise<Crew | undefined> {
  return crewsIn(await selectCrew(db, groupId), nowMs)[0];
}

export async function readCrewsOf({ db, nowMs }: Reading, userId: string): Promise<Crew[]> {
  return crewsIn(await selectCrewsOf(db, userId), nowMs);
}

export function findMember(crew: Crew, userId: string): CrewMember | undefined {
  return crew.members.find(({ id }) => id === userId);
}

/** Refuses anyone who is not a member. */
export async function readCrewAs(
  source: Reading,
  groupId: string,
  userId: string,
): Promise<{ crew: Crew; viewer: CrewMember }> {
  const crew = await findCrew(source, groupId);
  const viewer = crew && findMember(crew, userId);
  if (!viewer) throw noSuchGroup();
  return { crew, viewer };
}

/** A group is locked through its chat, which each member's check-in locks too. */
export async function lockCrew(tx: Tx, groupId: string): Promise<Crew | undefined> {
  const chatId = tx.db.selectFrom('groups').select('chatId').where('id', '=', groupId);
  await tx.db.selectFrom('chats').select('id').where('id', '=', chatId).forNoKeyUpdate().execute();
  return findCrew(tx, groupId);
}
