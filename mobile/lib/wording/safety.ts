export const BLOCK_EFFECTS =
  'You stop seeing their posts. They cannot reach you, join a group that you own, or see your photos and places. A partnership and its chat are deleted. In a shared group they still see your messages and score.';
