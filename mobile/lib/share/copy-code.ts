import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toasts';

/** Says whether it worked. It never throws. */
export async function copyCode(code: string): Promise<void> {
  const copied = await setStringAsync(code).catch(() => false);
  showToast(
    copied
      ? { tone: 'success', message: 'Code copied' }
      : { tone: 'warning', message: `The code could not be copied. It is ${code}.` },
  );
}
