import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useGroups } from '@/lib/hooks/groups/queries';
import { usePartners } from '@/lib/hooks/partners/queries';
import { audienceOf } from '@/lib/wording/check-ins';

export function CheckInAudience(): ReactElement {
  const partners = usePartners().data?.partners.map(({ displayName }) => displayName);
  const groups = useGroups().data?.groups.map(({ name }) => `${name} (group)`);
  return <Text variant="muted">{audienceOf(partners, groups)} will see this photo, place and time.</Text>;
}
