import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const archiveFile = (): File => new File(Paths.cache, 'fitness-accountability.zip');

/** Streams a zip to a file, since it may hold years of photos, and offers that through the share sheet. */
export async function saveArchive(url: string, headers: Record<string, string>): Promise<void> {
  const { uri } = await File.downloadFileAsync(url, archiveFile(), { headers, idempotent: true });
  await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

/** Not done on sharing, since the receiving app may read the file after the sheet has closed. */
export async function discardArchive(): Promise<void> {
  const file = archiveFile();
  if (file.exists) file.delete();
}
