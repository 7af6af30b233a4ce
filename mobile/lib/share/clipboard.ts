import { setStringAsync } from 'expo-clipboard';
import { type Toast, showToast } from '@/stores/toasts';

/** Says whether it worked. It never throws. */
async function copy(text: string, confirmation: string, failure: Toast): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? { tone: 'success', message: confirmation } : failure);
}

export function copyCode(code: string): Promise<void> {
  return copy(code, 'Code copied', {
    tone: 'warning',
    message: `The code could not be copied. It is ${code}.`,
  });
}

export function copyText(text: string): Promise<void> {
  return copy(text, 'Text copied', { tone: 'error', message: 'The text could not be copied.' });
}
