import type { ReactElement } from 'react';
import { InviteButton } from '@/components/invites/InviteButton';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useHasPartner } from '@/lib/hooks/partners/queries';

export function NoPartnersCard(): ReactElement | null {
  if (useHasPartner() !== false) return null;
  return (
    <Card className="gap-3">
      <Text variant="heading">No partners yet</Text>
      <Text variant="muted">A partner sees your check-ins and can excuse a day when you cannot train.</Text>
      <InviteButton variant="outline" />
    </Card>
  );
}
