import type { ServerEvent, ServerEventName } from '@fitness/core';
import { refresh } from '@/lib/query/client';
import { invalidatedBy } from '@/lib/query/invalidated';

type Listener = (name: ServerEventName, event: unknown) => void;

const listeners = new Set<Listener>();

/** Listens across reconnections and accounts. Returns a function that stops it. */
export function onServerEvent<Name extends ServerEventName>(
  wanted: Name,
  listen: (event: ServerEvent<Name>) => void,
): () => void {
  const listener: Listener = (name, event) => {
    if (name === wanted) listen(event as ServerEvent<Name>);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function receiveEvent(name: ServerEventName, event: unknown): void {
  listeners.forEach((listener) => listener(name, event));
  void refresh(invalidatedBy(name, event));
}
