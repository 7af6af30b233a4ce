import type { RouteRequest, RouteResponse } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

/**
 * A call that failed may have made its group all the same. So a name keeps its id until it is answered: trying
 * again cannot make a second group, and another name cannot open the first.
 */
export function useCreateGroup(): Write<{ name: string }, RouteResponse<'createGroup'>> {
  const unansweredIds = useRef(new Map<string, string>());
  return useOnlineWrite(
    async ({ name }) => {
      const id = unansweredIds.current.get(name) ?? randomUUID();
      unansweredIds.current.set(name, id);
      const group = await callApi('createGroup', { body: { id, name } });
      unansweredIds.current.delete(name);
      return group;
    },
    { invalidates: ['listGroups'], once: true },
  );
}

export function useJoinGroup(): Write<RouteRequest<'joinGroup'>['body'], RouteResponse<'joinGroup'>> {
  return useOnlineWrite((body) => callApi('joinGroup', { body }), {
    invalidates: ['listGroups'],
    once: true,
  });
}

export function useLeaveGroup(id: string, myId: string): Write {
  return useOnlineWrite(() => callApi('removeGroupMember', { params: { id, userId: myId } }), {
    invalidates: ['listGroups'],
  });
}

export function useRemoveMember(id: string, userId: string): Write {
  return useOnlineWrite(() => callApi('removeGroupMember', { params: { id, userId } }), {
    invalidates: ['getGroup', 'listGroups'],
  });
}

export function useRenameGroup(id: string): Write<RouteRequest<'renameGroup'>['body']> {
  return useOnlineWrite((body) => callApi('renameGroup', { params: { id }, body }), {
    invalidates: ['getGroup', 'getChat', 'listGroups'],
  });
}

export function useHandOverGroup(id: string, userId: string): Write {
  return useOnlineWrite(() => callApi('handOverGroup', { params: { id }, body: { userId } }), {
    invalidates: ['getGroup'],
  });
}

export function useChangeGroupCode(id: string): Write<void, RouteResponse<'changeGroupCode'>> {
  return useOnlineWrite(() => callApi('changeGroupCode', { params: { id } }), { invalidates: ['getGroup'] });
}
