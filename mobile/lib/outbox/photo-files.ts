import { Directory, File, Paths } from 'expo-file-system';

// The camera's cache may be purged, and on iOS the documents' path changes with an update,
// so the photo is moved here and found again by its check-in's id alone.
const folder = (): Directory => new Directory(Paths.document, 'queued-photos');
const fileOf = (checkInId: string): File => new File(folder(), `${checkInId}.jpg`);

export async function keepPhoto(checkInId: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(checkInId));
}

export async function photoFile(checkInId: string): Promise<Blob | undefined> {
  const file = fileOf(checkInId);
  return file.exists ? file : undefined;
}

export async function keptPhotoUri(checkInId: string): Promise<string> {
  return fileOf(checkInId).uri;
}

export async function discardPhoto(checkInId: string): Promise<void> {
  const file = fileOf(checkInId);
  if (file.exists) file.delete();
}

/** The check-in ids of the photos that were kept before a time on the phone's clock. */
export async function photosKeptBefore(instantMs: number): Promise<string[]> {
  return (folder().exists ? folder().list() : [])
    .filter((entry) => entry instanceof File && (entry.lastModified ?? instantMs) < instantMs)
    .map(({ name }) => name.replace(/\.jpg$/, ''));
}
