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
