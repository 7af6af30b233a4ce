import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOnline, useConnection } from '@/stores/connection';

/** Decorative: fills its parent. If it fails, a new key loads it again once the connection is back. */
export function RetriedImage(props: Pick<ImageProps, 'source' | 'recyclingKey'>): ReactElement {
  const [failed, setFailed] = useState(false);
  const online = useConnection(isOnline);
  return (
    <Image
      key={String(failed && online)}
      onError={() => setFailed(true)}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
