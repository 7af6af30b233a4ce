import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Fix } from '@/lib/location/fix';
import { GpsBadge } from './GpsBadge';

/** Leaves the verdict and the place in view on a small phone. */
const SHARE_OF_HEIGHT = 0.3;

export function ShotPreview({ uri, fix }: { uri: string; fix?: Fix }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View
      className="justify-end overflow-hidden rounded-lg bg-muted p-3"
      style={{ height: height * SHARE_OF_HEIGHT }}
    >
      <Image
        source={uri}
        accessibilityLabel="Your check-in photo"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {fix && <GpsBadge accuracyM={fix.accuracyM} />}
    </View>
  );
}
