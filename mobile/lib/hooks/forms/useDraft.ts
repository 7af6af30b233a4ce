import { useMemo, useState } from 'react';
import type { z } from 'zod';

export interface Draft<Values, Parsed = Values> {
  values: Values;
  /** What would be saved, or undefined while a field is wrong. */
  parsed: Parsed | undefined;
  /** Empty until `check` has failed once, so that nobody is corrected mid-word. */
  errors: Partial<Record<keyof Values, string>>;
  changed: boolean;
  change(changes: Partial<Values>): void;
  /** Returns `parsed`, or shows what is wrong. */
  check(): Parsed | undefined;
}

/** A form's values, judged by the schema that the server uses. With `isLive`, untouched fields follow `initial`. */
export function useDraft<Values extends object, Parsed>(
  schema: z.ZodType<Parsed>,
  initial: Values,
  { isLive = false } = {},
): Draft<Values, Parsed> {
  const [first] = useState(initial);
  const [edits, setEdits] = useState<Partial<Values>>({});
  const untouched = isLive ? initial : first;
  const values = useMemo(() => ({ ...untouched, ...edits }), [untouched, edits]);
  const [showsErrors, setShowsErrors] = useState(false);
  const { data, error } = schema.safeParse(values);

  const errors: Draft<Values>['errors'] = {};
  for (const { path, message } of (showsErrors && error?.issues) || []) {
    errors[path[0] as keyof Values] ??= message;
  }

  return {
    values,
    parsed: data,
    errors,
    changed: JSON.stringify(values) !== JSON.stringify(untouched),
    change: (changes) => setEdits((before) => ({ ...before, ...changes })),
    check() {
      setShowsErrors(error !== undefined);
      return data;
    },
  };
}
