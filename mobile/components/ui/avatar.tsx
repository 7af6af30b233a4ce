import { API_PREFIX, firstEmojiIn, tidyName } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServedPhoto } from '@/lib/hooks/account/useServedPhoto';
import { usePalette } from '@/lib/theme';
import { personColorOf } from '@/lib/theme/person-colors';
import { usePhotoCaches } from '@/stores/photo-caches';
import { RetriedImage } from './retried-image';
import { Text } from './text';

const FONT_TO_DIAMETER = 0.38;

function initialsOf(storedName: string): string {
  const name = tidyName(storedName);
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
  return initials.toUpperCase() || (firstEmojiIn(name) ?? Array.from(name)[0] ?? '?');
}

function Picture({ url }: { url: string }): ReactElement | null {
  // The token must never go to a sign-in provider's address.
  const isOurs = url.startsWith(API_PREFIX);
  const served = useServedPhoto(isOurs ? url : null);
  const clearings = usePhotoCaches((state) => state.clearings);
  if (isOurs && !served) return null;
  // The key asks the server again whenever I may have lost the right to see it.
  return <RetriedImage key={clearings} source={served ?? url} recyclingKey={url} />;
}

interface AvatarProps {
  /** A user's or a group's, which picks the colour. Someone who is no longer named has none, and is grey. */
  id: string | null | undefined;
  name: string;
  url?: string | null;
  size?: number;
}

/** Decorative. The initials stay underneath a picture, so they show while it loads or if it fails. */
export function Avatar({ id, name, url, size = 40 }: AvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[id ? personColorOf(id) : 'muted'] }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold"
        style={{ fontSize: size * FONT_TO_DIAMETER, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
      {url ? <Picture url={url} /> : null}
    </View>
  );
}
