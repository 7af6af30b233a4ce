let archiveUrl = '';

/** A plain link cannot carry the token, so the zip is fetched first and then saved as a download. */
export async function saveArchive(url: string, headers: Record<string, string>): Promise<void> {
  const response = await fetch(url, { headers });
  if (response.headers.get('content-type') !== 'application/zip') throw new Error('The answer is not a zip');
  await discardArchive();
  archiveUrl = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), {
    href: archiveUrl,
    download: 'fitness-accountability.zip',
  }).click();
}

export async function discardArchive(): Promise<void> {
  URL.revokeObjectURL(archiveUrl);
}
