import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { SERVER_URL } from '@/lib/api/address';
import { useLogin } from '@/stores/login';

/** A photo at a path of our server, which needs the token. */
export function useServedPhoto(path: string | null): ImageSource | null {
  const token = useLogin((state) => state.login?.token);
  return useMemo(
    () =>
      path && token
        ? { uri: SERVER_URL + path, headers: { authorization: `Bearer ${token}` }, cacheKey: path }
        : null,
    [path, token],
  );
}
