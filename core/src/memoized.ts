const MAX_REMEMBERED = 2000;

/** For a pure function that is asked the same few things over and over. It starts afresh when full. */
export function memoized<Key, Value extends NonNullable<unknown>>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    if (answers.size === MAX_REMEMBERED) answers.clear();
    const answer = workOut(key);
    answers.set(key, answer);
    return answer;
  };
}
