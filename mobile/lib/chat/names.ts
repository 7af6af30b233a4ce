import type { Excerpt, Message, Person } from '@fitness/core';

/** A stored message has the name that its sender had when it was fetched. One that is still right stays the same object. */
export function withCurrentNames(messages: Message[], members: Person[] = []): Message[] {
  const names = new Map<string | null, string>(
    members.map(({ userId, displayName }) => [userId, displayName]),
  );
  function renamed<Each extends Excerpt>(each: Each): Each {
    const senderName = names.get(each.senderId) ?? each.senderName;
    return senderName === each.senderName ? each : { ...each, senderName };
  }
  return messages.map((message) => {
    const replyTo = message.replyTo && renamed(message.replyTo);
    return renamed(replyTo === message.replyTo ? message : { ...message, replyTo });
  });
}
