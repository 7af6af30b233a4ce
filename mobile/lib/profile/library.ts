import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Picture } from '@/lib/check-ins/picture';

/** Undefined if none was chosen. The system's picker needs no permission. */
export async function pickFromLibrary(): Promise<Picture | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0];
}
