import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { messageOf } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/useMe';
import { usePhoneZone } from '@/lib/hooks/usePhoneZone';
import { useSave } from '@/lib/hooks/useSave';
import { useTraining } from '@/lib/hooks/useTraining';
import { cityOf, zonesDiffer } from '@/lib/zones';
import { useZoneOffer } from '@/stores/zone-offer';

function Offer({ from, to, onDecline }: { from: string; to: string; onDecline: () => void }): ReactElement {
  const { save, isPending, error } = useSave('updateMe');
  return (
    <Notice
      icon={Globe}
      tone={error ? 'error' : 'info'}
      title={`Your phone is on ${cityOf(to)} time`}
      message={error ? messageOf(error) : `Your days and weeks still follow ${cityOf(from)} time.`}
      action={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Switch"
            variant="outline"
            loading={isPending}
            onPress={() => save({ body: { timezone: to } }, `Time zone set to ${cityOf(to)}`)}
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
