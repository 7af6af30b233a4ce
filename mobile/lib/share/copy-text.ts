import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toasts';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(
    copied ? { message: 'Text copied' } : { tone: 'error', message: 'The text could not be copied.' },
  );
}
