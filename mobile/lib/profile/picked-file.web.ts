export async function pickedFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
