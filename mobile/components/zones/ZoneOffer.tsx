import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StreakGuard } from '@/components/streak/StreakGuard';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { showErrorToast } from '@/lib/api/errors';
import { useKeptZone } from '@/lib/hooks/zones/useKeptZone';
import { usePhoneZone } from '@/lib/hooks/zones/usePhoneZone';
import { useSaveZone } from '@/lib/hooks/zones/writes';
import type { Training } from '@/lib/training';
import { SWITCHING_ZONE, cityOf } from '@/lib/wording/zones';
import { phoneZoneNamed, zoneChange, zonesDiffer } from '@/lib/zones';

export function ZoneOffer({ training }: { training: Training }): ReactElement | null {
  const phoneZone = usePhoneZone();
  const { isKept, keep } = useKeptZone();
  const saving = useSaveZone({ once: false });
  if (!phoneZone) return null;

  const zone = phoneZoneNamed(phoneZone);
  if (isKept(training.timezone) || !zonesDiffer(zone, training, training.moment.nowMs)) return null;

  const current = cityOf(training.timezone);
  const change = zoneChange(zone);
  const apply = (): void => void saving.mutateAsync(change.request).catch(showErrorToast);
  return (
    <Notice
      icon={Globe}
      title={`Your phone is on ${cityOf(phoneZone)} time`}
      message={`Your days and weeks still follow ${current} time.`}
      action={
        <View className="flex-row flex-wrap gap-2">
          <StreakGuard training={training}>
            {(attempt) => (
              <Button
                label="Switch"
                variant="outline"
                onPress={() => attempt({ ...SWITCHING_ZONE, change, apply })}
              />
            )}
          </StreakGuard>
          <Button label={`Keep ${current}`} variant="ghost" onPress={() => keep(training.timezone)} />
        </View>
      }
    />
  );
}
