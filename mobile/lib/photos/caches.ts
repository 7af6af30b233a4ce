import { Image } from 'expo-image';
import { usePhotoCaches } from '@/stores/photo-caches';

/** All of them, since expo-image cannot drop a single picture. */
export async function clearPhotoCaches(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
  usePhotoCaches.setState(({ clearings }) => ({ clearings: clearings + 1 }));
}
