import type { Person } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { type Relation, type RequestStep, usePartnerRequest } from '@/lib/hooks/partners/usePartnerRequest';

const CHOICES: Record<Relation, { label: string; step: RequestStep }[]> = {
  none: [{ label: 'Ask to be partners', step: 'requestPartnership' }],
  sent: [{ label: 'Take back', step: 'dropPartnerRequest' }],
  received: [
    { label: 'Decline', step: 'dropPartnerRequest' },
    { label: 'Accept', step: 'acceptPartnership' },
  ],
  partner: [],
};
const BADGES: Partial<Record<Relation, string>> = { sent: 'Asked', partner: 'Partner' };

/** Someone found by their number or in a group, with whatever can be done next. */
export function RequestCard({ person, detail }: { person: Person; detail: string }): ReactElement {
  const { displayName, avatarUrl } = person;
  const { relation, running, take } = usePartnerRequest(person);
  const badge = BADGES[relation];
  return (
    <Card className="gap-3">
      <ListRow
        title={displayName}
        subtitle={detail}
        leading={<Avatar id={person.userId} name={displayName} url={avatarUrl} size={44} />}
        trailing={badge && <Badge label={badge} tone="primary" />}
        className="py-0"
      />
      {relation !== 'partner' && (
        <View className="flex-row gap-2">
          {CHOICES[relation].map(({ label, step }) => (
            <Button
              key={step}
              label={label}
              aria-label={`${label}: ${displayName}`}
              variant={step === 'acceptPartnership' ? 'primary' : 'outline'}
              loading={running === step}
              disabled={running !== undefined}
              onPress={() => take(step)}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </Card>
  );
}
