import { counted } from '@fitness/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useRouteQuery } from '@/lib/hooks/useRoute';

const MAX_NAMED = 3;

function audience(names: string[] | undefined): string {
  if (!names) return 'Any partners you have';
  if (names.length === 0) return 'Only you';
  const parts =
    names.length > MAX_NAMED
      ? [...names.slice(0, MAX_NAMED), counted(names.length - MAX_NAMED, 'other')]
      : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function CheckInAudience(): ReactElement {
  const names = useRouteQuery('listPartners', {}).data?.partners.map(({ displayName }) => displayName);
  return <Text variant="muted">{audience(names)} will see this photo, place and time.</Text>;
}
