import { counted } from '@fitness/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useRouteQuery } from '@/lib/hooks/useRoute';

const MAX_NAMED = 3;

function abridged(names: string[], noun: string): string[] {
  if (names.length <= MAX_NAMED) return names;
  return [...names.slice(0, MAX_NAMED), counted(names.length - MAX_NAMED, noun)];
}

function audience(partners: string[] | undefined, groups: string[] | undefined): string {
  if (!partners || !groups) return 'Any partners and groups you have';
  const parts = [...abridged(partners, 'other'), ...abridged(groups, 'other group')];
  if (parts.length === 0) return 'Only you';
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function CheckInAudience(): ReactElement {
  const partners = useRouteQuery('listPartners', {}).data?.partners.map(({ displayName }) => displayName);
  const groups = useRouteQuery('listGroups', {}).data?.groups.map(({ name }) => `${name} (group)`);
  return <Text variant="muted">{audience(partners, groups)} will see this photo, place and time.</Text>;
}
