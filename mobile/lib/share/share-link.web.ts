import { linkTo } from '@/lib/api/link';
import { showToast } from '@/stores/toasts';

const pngFile = (bytes: BlobPart, name: string): File => new File([bytes], name, { type: 'image/png' });

/** False in a browser that has no share sheet, or will not open it. Closing the sheet is an answer too. */
async function opensShareSheet(shared: ShareData): Promise<boolean> {
  try {
    await navigator.share(shared);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

/** Copies the link where there is no share sheet. It never throws. */
export async function shareLink(path: string, message: string): Promise<void> {
  if (await opensShareSheet({ text: message, url: linkTo(path) })) return;
  try {
    await navigator.clipboard.writeText(`${message} ${linkTo(path)}`);
    showToast({ tone: 'success', message: 'Link copied. Paste it into a message.' });
  } catch {
    showToast({ tone: 'warning', message: `This browser would not copy the link: ${linkTo(path)}` });
  }
}

export const SHARE_IMAGE_VERB: string = navigator.canShare?.({ files: [pngFile('', 'code.png')] })
  ? 'Share'
  : 'Download';

export async function shareImage(pngBase64: string, fileName: string): Promise<void> {
  const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  if (await opensShareSheet({ files: [pngFile(bytes, fileName)] })) return;
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = fileName;
  link.click();
}
