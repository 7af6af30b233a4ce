import { routes, urlOf } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { SERVER_URL } from '@/lib/api/address';
import { saveArchive } from '@/lib/login/archive';
import { useLogin } from '@/stores/login';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  const token = useLogin((state) => state.login?.token);
  return useMutation({
    mutationFn: () =>
      saveArchive(SERVER_URL + urlOf(routes.exportMe, {}), { authorization: `Bearer ${token}` }),
    retry: false,
  });
}
