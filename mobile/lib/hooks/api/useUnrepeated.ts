import { type UseMutationResult, hashKey } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

/**
 * Asking for the write that is under way gets its result, and sends nothing. With `once`, so does asking for any
 * other, until the write fails or is reset. `isPending` cannot do this: it turns true a render too late.
 */
export function useUnrepeated<Input, Result>(
  write: UseMutationResult<Result, Error, Input>,
  once: boolean,
): UseMutationResult<Result, Error, Input> {
  const { mutateAsync: start, reset: clear } = write;
  const latest = useRef<{ key: string; result: Promise<Result> }>(null);

  const mutateAsync = useCallback(
    (...request: Parameters<typeof start>) => {
      const key = hashKey([request[0]]);
      if (latest.current && (once || latest.current.key === key)) return latest.current.result;
      const result = start(...request);
      latest.current = { key, result };
      const forget = (): void => {
        if (latest.current?.result === result) latest.current = null;
      };
      result.then(once ? undefined : forget, forget);
      return result;
    },
    [start, once],
  );
  const mutate = useCallback(
    (...request: Parameters<typeof start>) => void mutateAsync(...request),
    [mutateAsync],
  );
  const reset = useCallback(() => {
    latest.current = null;
    clear();
  }, [clear]);

  return { ...write, mutate, mutateAsync, reset };
}
