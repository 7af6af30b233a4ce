import type { RouteName } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { refresh } from '@/lib/query/client';
import { useUnrepeated } from './useUnrepeated';

export type Write<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

interface Options {
  /** The routes whose answers it changes. It stays pending until those on screen are fetched again. */
  invalidates?: readonly RouteName[];
  /** For a call that is not safe to repeat. Others are tried twice. */
  retry?: false;
  /** For a form: ignores every press after the one that saves, until `reset`. */
  once?: boolean;
  onSuccess?(): void;
  onError?(error: Error): unknown;
}

/** A write that needs a connection: it is no use without its answer, or must not seem done before it is. */
export function useOnlineWrite<Input = void, Result = unknown>(
  send: (input: Input) => Promise<Result>,
  { invalidates = [], once = false, onSuccess, ...options }: Options = {},
): Write<Input, Result> {
  const write = useMutation({
    ...options,
    mutationFn: send,
    async onSuccess() {
      await refresh(invalidates);
      onSuccess?.();
    },
  });
  return useUnrepeated(write, once);
}
