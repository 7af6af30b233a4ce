import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/lib/wording/help';

export function Topics({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <View className="gap-6">
      {topics.map(({ title, paragraphs }) => (
        <View key={title} className="gap-2">
          <Text variant="heading">{title}</Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
