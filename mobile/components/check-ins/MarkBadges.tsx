import type { Marks } from '@fitness/core';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { labelledMarks } from '@/lib/wording/check-ins';

const ICONS = {
  questioned: MessageCircleQuestion,
  photosRemoved: ImageOff,
  unregistered: MapPinOff,
  atNewPlace: MapPinPlus,
};

/** What stands out about the check-ins behind a score. */
export function MarkBadges({
  marks,
  style,
}: {
  marks?: Partial<Marks>;
  style?: ViewStyle;
}): ReactElement | null {
  const labelled = labelledMarks(marks);
  if (labelled.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1" style={style}>
      {labelled.map(({ kind, label }) => (
        <Badge
          key={kind}
          label={label}
          icon={ICONS[kind]}
          tone={kind === 'questioned' ? 'warning' : 'muted'}
          className="border border-border px-2 py-0.5"
        />
      ))}
    </View>
  );
}
