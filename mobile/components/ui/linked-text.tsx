import { type ExternalPathString, Link } from 'expo-router';
import type { ReactElement } from 'react';
import { splitAtLinks } from '@/lib/chat/links';
import type { Tone } from '@/lib/theme';
import { Text } from './text';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

interface LinkedTextProps {
  children: string;
  tone?: Tone;
  /** A link would otherwise keep a long press from what it lies in. */
  onLongPress?: () => void;
}

/** What someone wrote, with its web addresses as links. */
export function LinkedText({ children, tone, onLongPress }: LinkedTextProps): ReactElement {
  return (
    <Text tone={tone}>
      {splitAtLinks(children).map(({ text, href }, index) =>
        href ? (
          <Link
            key={index}
            href={href as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            onLongPress={onLongPress}
            style={UNDERLINED}
          >
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
