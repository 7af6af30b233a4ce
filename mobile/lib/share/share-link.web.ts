import { linkTo } from '@/lib/api/link';
import { showToast } from '@/stores/toasts';

/** Many browsers have no share sheet, so the link is copied. It never throws. */
export async function shareLink(path: string, message: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(`${message} ${linkTo(path)}`);
    showToast({ tone: 'success', message: 'Link copied. Paste it into a message.' });
  } catch {
    showToast({ tone: 'warning', message: `This browser would not copy the link: ${linkTo(path)}` });
  }
}

export const SHARE_IMAGE_VERB: string = 'Download';

export async function shareImage(pngBase64: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = fileName;
  link.click();
}
