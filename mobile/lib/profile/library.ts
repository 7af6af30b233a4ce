import { launchImageLibraryAsync } from 'expo-image-picker';
import { shrinkPhoto } from '@/lib/check-ins/shrink-photo';

/** The address of a small JPEG, or undefined if none was chosen. The system's picker needs no permission. */
export async function pickFromLibrary(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0] && shrinkPhoto(assets[0]);
}
