import { type ReactElement, useEffect } from 'react';
import { StreakGuard } from '@/components/streak/StreakGuard';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ZoneList } from '@/components/zones/ZoneList';
import { errorTextOf } from '@/lib/api/errors';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { useKeptZone } from '@/lib/hooks/zones/useKeptZone';
import { useSaveZone } from '@/lib/hooks/zones/writes';
import { goBack } from '@/lib/navigation/go-back';
import { SWITCHING_ZONE } from '@/lib/wording/zones';
import { zoneChange } from '@/lib/zones';

export default function TimeZoneScreen(): ReactElement {
  const query = useTraining();
  const { mutate: save, isSuccess, error } = useSaveZone();
  const { keep } = useKeptZone();
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <Screen title="Time zone" scroll={false}>
      <Text variant="muted" className="px-4 pt-4">
        Your days and weeks follow this zone. A change applies at once, and past check-ins keep their dates.
      </Text>
      {error && <Notice tone="error" message={errorTextOf(error)} className="mx-4 mt-4" />}
      <Loaded query={query}>
        {(training) => (
          <StreakGuard training={training}>
            {(attempt) => (
              <ZoneList
                current={training.timezone}
                onPick={(zone) => {
                  const change = zoneChange(zone);
                  const apply = (): void => {
                    keep(zone.name);
                    save(change.request);
                  };
                  attempt({ ...SWITCHING_ZONE, change, apply });
                }}
              />
            )}
          </StreakGuard>
        )}
      </Loaded>
    </Screen>
  );
}
