import { type MedalCode, appPaths, medalTitle } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOnMedal } from '@/lib/hooks/progress/useOnMedal';
import { showToast } from '@/stores/toasts';
import { Celebration } from './Celebration';
import { NewMedal } from './Milestones';

/** The result's medal card and confetti, over whichever screen is open. It interrupts nothing. */
export function MedalMoment(): ReactElement | null {
  const [latest, setLatest] = useState<MedalCode>();
  useOnMedal((code) => {
    showToast({ message: medalTitle(code), path: appPaths.medals, card: <NewMedal code={code} inButton /> });
    setLatest(code);
  });
  if (!latest) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Celebration key={latest} />
    </View>
  );
}
