/** Repeats the last id up to a power of two, so that `in (…)` makes few distinct statements to prepare. */
export function idList(ids: readonly string[]): string[] {
  const length = 2 ** Math.ceil(Math.log2(Math.max(1, ids.length)));
  return Array.from({ length }, (_, index) => ids[index] ?? ids.at(-1) ?? '');
}

let lastPosition = 0;

/** A sort key that follows the clock, and still rises between rows made in the same millisecond. */
export function nextPosition(nowMs: number): number {
  lastPosition = Math.max(lastPosition + 1, nowMs * 1000);
  return lastPosition;
}

export const PAGE_SIZE = 50;

/** Takes rows fetched newest first with a limit of `PAGE_SIZE + 1`. */
export function pageOf<Row extends { position: number }>(
  rows: Row[],
): { page: Row[]; nextBefore: number | null } {
  const page = rows.slice(0, PAGE_SIZE);
  return { page, nextBefore: rows.length > PAGE_SIZE ? (page.at(-1)?.position ?? null) : null };
}
