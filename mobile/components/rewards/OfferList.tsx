import type { Offer } from '@fitness/core';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useNow } from '@/lib/hooks/time/useNow';
import { copyCode } from '@/lib/share/clipboard';

const EXPIRY_FORMAT = { dateStyle: 'medium', timeStyle: 'short' } as const;

function OfferCard({ brand, text, code, expiresAt }: Offer): ReactElement {
  return (
    <Card role="article" aria-label={brand} className="gap-3">
      <View className="gap-0.5">
        <Text variant="heading">{brand}</Text>
        <Text>{text}</Text>
        <Text variant="muted">Expires {new Date(expiresAt).toLocaleString(undefined, EXPIRY_FORMAT)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 rounded-md bg-primary-soft pl-3">
        <Text selectable className="max-w-full grow py-3 font-bold tracking-wider">
          {code}
        </Text>
        <Button
          label="Copy code"
          icon={Copy}
          variant="ghost"
          className="px-3"
          onPress={() => void copyCode(code)}
        />
      </View>
    </Card>
  );
}

export function OfferList({ offers }: { offers: Offer[] }): ReactElement {
  const nowMs = useNow();
  // The stored list can outlive its offers.
  const current = offers.filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs);
  if (current.length === 0) {
    return (
      <EmptyState
        icon={Gift}
        title="No offers right now"
        text="Discounts on training gear and more show up here. Check back soon."
      />
    );
  }
  return (
    <>
      {current.map((offer) => (
        <OfferCard key={offer.id} {...offer} />
      ))}
    </>
  );
}
