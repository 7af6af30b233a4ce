import { routes, urlOf } from '@fitness/core';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { SERVER_URL } from '@/lib/api/address';
import { useServedPhoto } from '@/lib/hooks/account/useServedPhoto';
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
  const path = photoKey && !outbox ? urlOf(routes.getPhoto, { params: { photoKey }, query: { size } }) : null;
  // A thumbnail shows in several places at once. A long chat's full photos are too many to keep as that does.
  const thumbnail = useServedPhoto(size === 'thumbnail' ? path : null);
  const full = useMemo(
    () =>
      path && token
        ? { uri: SERVER_URL + path, headers: { authorization: `Bearer ${token}` }, cacheKey: path }
        : null,
    [path, token],
  );
  return outbox ? kept : { thumbnail, full }[size];
}
