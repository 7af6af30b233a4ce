import type { Message } from '@fitness/core';
import { fileNameOf, findPhoto } from '../../platform/photos/store';
import type { Services } from '../../platform/services';
import { readContext } from '../../platform/transaction';
import { selectMessages, withAttachments } from '../../domain/chats/views';
import { selectCompanionIds } from '../../domain/companions/current';

const LATEST_COPIED = 20;

type Fields = Record<string, string | null>;

function fieldsOf({ createdAt: sent, type, body, checkIn, skipRequest }: Message): Fields {
  if (checkIn) {
    const { date, localTime, placeName: place, caption } = checkIn;
    return { sent, type, taken: `${date} ${localTime}`, place, ...(caption && { caption }) };
  }
  if (!skipRequest) return { sent, type, body };
  const { userName: askedBy, date, reason, status, note } = skipRequest;
  return { sent, type, askedBy, date, reason, status, note };
}

const lineOf = (message: Message): string => Object.values(fieldsOf(message)).filter(Boolean).join(' | ');

/**
 * The reported message and the person's latest ones in the reporter's chats, even those that a block hides. They are
 * copied, since the chat may be gone by the time that the operator reads the report. If it is gone already, the report
 * goes without them.
 */
export async function copyEvidence(
  services: Services,
  reporterId: string,
  aboutUserId: string,
  messageId?: string | null,
): Promise<{ copy: Fields; photo: string | null }> {
  const { db, photos } = services;
  const context = readContext(services);
  const shared = selectMessages(db)
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .where('userId', '=', reporterId)
    .whereRef('seq', '>', 'joinedSeq');
  // Their note on a decision is on the reporter's own card.
  const noted = db
    .selectFrom('skipRequests')
    .select('id')
    .where((row) => row.and({ userId: reporterId, partnerId: aboutUserId }))
    .where('note', 'is not', null);
  const latestRows = await shared
    .where((row) => row('senderId', '=', aboutUserId).or('subjectId', 'in', noted))
    .orderBy('createdAtMs', 'desc')
    .orderBy('seq', 'desc')
    .limit(LATEST_COPIED)
    .execute();
  const reportedRows = messageId
    ? await shared.where((row) => row.and({ id: messageId, senderId: aboutUserId })).execute()
    : [];

  const [reported] = await withAttachments(context, reportedRows);
  const latest = await withAttachments(context, latestRows);
  // With no message named, the report may be about their profile photo, even if a block now hides it.
  const pictured = messageId
    ? reported?.checkIn
    : await db
        .selectFrom('profilePhotos')
        .select('photoKey')
        .where('userId', '=', aboutUserId)
        .where('userId', 'in', selectCompanionIds(db, reporterId))
        .executeTakeFirst();
  const photoKey = pictured?.photoKey;
  const thumbnail = photoKey ? await findPhoto(photos, fileNameOf(photoKey, 'thumbnail')) : null;
  return {
    copy: {
      ...(reported && { messageId: reported.id, ...fieldsOf(reported) }),
      ...Object.fromEntries(latest.map((message, index) => [`latest ${index + 1}`, lineOf(message)])),
    },
    photo: thumbnail?.toString('base64') ?? null,
  };
}
