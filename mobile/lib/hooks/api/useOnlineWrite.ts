import type { RouteName } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { refresh } from '@/lib/query/client';

export type Write<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

interface Options {
  /** The routes whose answers it changes. It stays pending until those on screen are fetched again. */
  invalidates?: readonly RouteName[];
  /** For a call that is not safe to repeat. Others are tried twice. */
  retry?: false;
  onSuccess?(): void;
  onError?(error: Error): unknown;
}

/** A write that needs a connection: it is no use without its answer, or must not seem done before it is. */
export function useOnlineWrite<Input = void, Result = unknown>(
  send: (input: Input) => Promise<Result>,
  { invalidates = [], onSuccess, ...options }: Options = {},
): Write<Input, Result> {
  return useMutation({
    ...options,
    mutationFn: send,
    async onSuccess() {
      await refresh(invalidates);
      onSuccess?.();
    },
  });
}
