export const BLOCK_EFFECTS =
  'You stop seeing their posts, and they stop seeing your photos and places. They cannot pair with you, notify you or join a group that you own. A partnership ends, and its chat is deleted. In a group that you share, they still see your messages and your score.';
