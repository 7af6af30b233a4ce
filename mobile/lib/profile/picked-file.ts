import { File } from 'expo-file-system';

export async function pickedFile(uri: string): Promise<Blob> {
  return new File(uri);
}
