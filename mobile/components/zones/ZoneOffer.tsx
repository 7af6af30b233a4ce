import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { errorTextOf } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/account/useMe';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { usePhoneZone } from '@/lib/hooks/zones/usePhoneZone';
import { useSaveZone } from '@/lib/hooks/zones/writes';
import { cityOf, zonesDiffer } from '@/lib/zones';
import { useZoneOffer } from '@/stores/zone-offer';

function Offer({ from, to, onDecline }: { from: string; to: string; onDecline: () => void }): ReactElement {
  const { mutate: save, isPending, error } = useSaveZone();
  return (
    <Notice
      icon={Globe}
      tone={error ? 'error' : 'info'}
      title={`Your phone is on ${cityOf(to)} time`}
      message={error ? errorTextOf(error) : `Your days and weeks still follow ${cityOf(from)} time.`}
      action={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Switch"
            variant="outline"
            loading={isPending}
            onPress={() => save({ body: { timezone: to } })}
          />
          <Button label={`Keep ${cityOf(from)}`} variant="ghost" onPress={onDecline} />
        </View>
      }
    />
  );
}

export function ZoneOffer(): ReactElement | null {
  const me = useMe().data;
  const training = useTraining().data;
  const phoneZone = usePhoneZone();
  const declined = useZoneOffer((state) => state.declined);
  if (!me || !training || !phoneZone) return null;

  const { nowMs } = training.moment;
  const phone = { name: phoneZone, offsetMinutes: -new Date(nowMs).getTimezoneOffset() };
  const offer = [me.id, training.timezone, phoneZone].join(' ');
  if (offer === declined || !zonesDiffer(phone, training, nowMs)) return null;
  return (
    <Offer
      key={offer}
      from={training.timezone}
      to={phoneZone}
      onDecline={() => useZoneOffer.setState({ declined: offer })}
    />
  );
}
