import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useInstallHint } from '@/stores/install-hint';

const IN_PHONE_TAB = '(pointer: coarse) and (display-mode: browser)';

// Only Apple's browsers have `standalone`. There, a Home Screen app has storage of its own.
const STEPS =
  'standalone' in navigator
    ? 'In the browser, tap Share, then Add to Home Screen. You may need to sign in again there.'
    : 'In the browser’s menu, tap Add to Home screen. It then opens like any other app.';

export function InstallHint(): ReactElement | null {
  const dismissed = useInstallHint((state) => state.dismissed);
  if (dismissed || !matchMedia(IN_PHONE_TAB).matches) return null;
  return (
    <Notice
      icon={SquarePlus}
      title="Keep this app on your Home Screen"
      message={STEPS}
      action={
        <Button
          label="Got it"
          variant="outline"
          className="self-start"
          onPress={() => useInstallHint.setState({ dismissed: true })}
        />
      }
    />
  );
}
