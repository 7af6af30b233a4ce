import { type CameraType, CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { SingleTap } from '@/components/ui/single-tap';
import { type Shot, takeShot } from '@/lib/check-ins/shot';
import { awaitFirstFrame } from '@/lib/check-ins/take-picture';
import type { GpsReading } from '@/lib/location/fix';
import { goBack } from '@/lib/navigation/go-back';
import palettes from '@/lib/theme/palettes.json';
import { cn } from '@/lib/utils';
import { showToast } from '@/stores/toasts';
import { GpsBadge } from './GpsBadge';

export interface CaptureProps {
  facing: CameraType;
  onFlip: () => void;
  onShot: (shot: Shot) => void;
}

interface ViewfinderProps extends CaptureProps {
  reading: GpsReading | null;
  onFailure: () => void;
}

export function Viewfinder({ facing, reading, onFlip, onShot, onFailure }: ViewfinderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [hasFrame, setHasFrame] = useState(false);
  const [shooting, setShooting] = useState(false);
  const canShoot = hasFrame && !shooting;

  const fail = useEffectEvent(onFailure);
  useEffect(() => (ready ? awaitFirstFrame(() => setHasFrame(true), fail) : undefined), [ready]);

  async function shoot(): Promise<void> {
    if (!camera.current) return;
    setShooting(true);
    try {
      onShot(await takeShot(camera.current, reading));
    } catch {
      setShooting(false);
      showToast({ tone: 'error', message: 'The photo could not be taken. Try again.' });
    }
  }

  return (
    <View className="flex-1" style={{ backgroundColor: palettes.dark.background }}>
      <StatusBar style="light" />
      <CameraView
        ref={camera}
        facing={facing}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setReady(true)}
        onMountError={onFailure}
      />
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center justify-between gap-4 p-4">
          <IconButton icon={X} label="Close" className="bg-background" onPress={goBack} />
          <View className="shrink">
            <GpsBadge accuracyM={reading?.accuracyM ?? null} />
          </View>
          <View className="w-11" />
        </View>
        <View className="mt-auto flex-row items-center justify-between px-10 pb-8">
          <View className="w-11" />
          <SingleTap
            role="button"
            aria-label="Take photo"
            disabled={!canShoot}
            onPress={() => void shoot()}
            className={cn(
              'h-20 w-20 rounded-full border-4 border-primary-foreground p-1 active:opacity-70',
              !canShoot && 'opacity-50',
            )}
          >
            <View className="flex-1 rounded-full bg-primary" />
          </SingleTap>
          <IconButton
            icon={SwitchCamera}
            label={facing === 'back' ? 'Use front camera' : 'Use back camera'}
            className="bg-background"
            disabled={shooting}
            onPress={onFlip}
          />
        </View>
      </View>
    </View>
  );
}
