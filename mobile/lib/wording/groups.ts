import { type Group, counted } from '@fitness/core';

export function leavingEffect({ members, ownerId }: Group, myId: string): string {
  const heir = members.find(({ userId }) => userId !== myId);
  if (!heir) return 'You are its last member, so the group, its chat and its past tables are deleted.';
  const handover = ownerId === myId ? ` ${heir.displayName} becomes the owner.` : '';
  return `You lose its chat and leaderboard, and keep your streak. What you posted stays in the chat.${handover}`;
}

export function memberRecord({ streak, wins }: Group['members'][number], isOwner: boolean): string {
  const streakWords = streak > 0 ? `${streak}-week streak` : 'No streak';
  return `${isOwner ? 'Owner · ' : ''}${streakWords} · ${counted(wins, 'win')}`;
}
