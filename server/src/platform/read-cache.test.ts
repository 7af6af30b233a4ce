import { expect, test, vi } from 'vitest';
import { readCache } from './read-cache';

test('those who ask at once share a read, and a failed one is tried again', async () => {
  const cached = readCache(10)(0);
  const read = vi.fn().mockRejectedValueOnce(new Error('Lost')).mockResolvedValue('found');
  const answers = await Promise.allSettled([cached('key', '1', read), cached('key', '1', read)]);
  expect(answers.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await cached('key', '1', read)).toBe('found');
});

test.for([
  [0, 3],
  [1, 3],
  [2, 2],
])('with room for %i, two keys and a repeat take %i reads', async ([room, reads]) => {
  const [cached, read] = [readCache(room)(0), vi.fn().mockResolvedValue('found')];
  for (const key of ['first', 'second', 'first']) await cached(key, '1', read);
  expect(read).toHaveBeenCalledTimes(reads);
});
