import { routes, urlOf } from '@fitness/core';
import { SERVER_URL } from '@/lib/api/address';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { saveArchive } from '@/lib/login/archive';
import { useLogin } from '@/stores/login';

export function useDownloadData(): Write {
  const token = useLogin((state) => state.login?.token);
  return useOnlineWrite(
    () => saveArchive(SERVER_URL + urlOf(routes.exportMe, {}), { authorization: `Bearer ${token}` }),
    { retry: false },
  );
}
