import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { linkTo } from '@/lib/api/link';
import { showToast } from '@/stores/toasts';

/** Offers a link to a screen of the app through the share sheet. It never throws. */
export async function shareLink(path: string, message: string): Promise<void> {
  try {
    // Android drops `url`, so the link goes in the message.
    await Share.share({ message: `${message} ${linkTo(path)}` });
  } catch {
    showToast({ tone: 'error', message: 'The link could not be shared. Try again.' });
  }
}

export const SHARE_IMAGE_VERB: string = 'Share';

/** Offers a picture through the share sheet, which takes only files. It never throws. */
export async function shareImage(pngBase64: string, fileName: string): Promise<void> {
  try {
    const file = new File(Paths.cache, fileName);
    file.write(pngBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  } catch {
    showToast({ tone: 'error', message: 'The picture could not be shared. Try again.' });
  }
}
