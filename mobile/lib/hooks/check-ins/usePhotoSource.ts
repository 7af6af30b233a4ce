import { routes, urlOf } from '@fitness/core';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { SERVER_URL } from '@/lib/api/address';
import { keptPhotoUri } from '@/lib/outbox/photo-files';
import { useLogin } from '@/stores/login';
import type { ShownCheckIn } from './useCheckInsOn';

export type PhotoSize = 'thumbnail' | 'full';

function useKeptPhoto(checkInId: string | null): ImageSource | null {
  const [kept, setKept] = useState<{ checkInId: string; source: ImageSource }>();
  useEffect(() => {
    if (checkInId) void keptPhotoUri(checkInId).then((uri) => setKept({ checkInId, source: { uri } }));
  }, [checkInId]);
  return kept?.checkInId === checkInId ? kept.source : null;
}

/** The same object between renders: on the web, expo-image fetches again whenever its source changes. */
export function usePhotoSource({ id, photoKey, outbox }: ShownCheckIn, size: PhotoSize): ImageSource | null {
  const token = useLogin((state) => state.login?.token);
  const kept = useKeptPhoto(outbox ? id : null);
  const served = useMemo(
    () =>
      photoKey && token
        ? {
            uri: SERVER_URL + urlOf(routes.getPhoto, { params: { photoKey }, query: { size } }),
            headers: { authorization: `Bearer ${token}` },
            cacheKey: `${photoKey}:${size}`,
          }
        : null,
    [photoKey, size, token],
  );
  return outbox ? kept : served;
}
