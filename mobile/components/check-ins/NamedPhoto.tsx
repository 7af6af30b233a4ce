import type { CheckIn } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { PhotoFill } from './PhotoFill';

/** A thumbnail that fills its parent, with its author's name along the foot. */
export function NamedPhoto({ checkIn, name }: { checkIn: CheckIn; name?: string }): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden rounded-xl">
      <PhotoFill checkIn={checkIn} size="thumbnail" />
      {name ? (
        <View className="bg-scrim/60 px-2 py-1">
          <Text
            variant="caption"
            tone="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="font-semibold"
          >
            {name.split(' ')[0]}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
