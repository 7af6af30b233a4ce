import type { RouteRequest, RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';

export function useCreateGroup(): Write<RouteRequest<'createGroup'>['body'], RouteResponse<'createGroup'>> {
  return useOnlineWrite((body) => callApi('createGroup', { body }), { invalidates: ['listGroups'] });
}

export function useJoinGroup(): Write<RouteRequest<'joinGroup'>['body'], RouteResponse<'joinGroup'>> {
  return useOnlineWrite((body) => callApi('joinGroup', { body }), { invalidates: ['listGroups'] });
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
