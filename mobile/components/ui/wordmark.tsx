import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import mark from '@/assets/mark.png';
import { Text } from './text';

const SIZES = {
  compact: { markSize: 32, textClass: 'text-[15px] leading-[16px]' },
  large: { markSize: 64, textClass: 'text-[28px] leading-[31px]' },
};

export function Wordmark({ size = 'compact' }: { size?: keyof typeof SIZES }): ReactElement {
  const { markSize, textClass } = SIZES[size];
  return (
    <View
      accessible
      role="img"
      aria-label="Fitness Accountability"
      className="flex-row items-center"
      style={{ gap: markSize / 4 }}
    >
      <Image source={mark} accessibilityLabel="" style={{ width: markSize, height: markSize }} />
      <Text tone="primary" allowFontScaling={false} className={`font-wordmark pr-1 ${textClass}`}>
        {'Fitness\nAccountability'}
      </Text>
    </View>
  );
}
