import { type ReactElement, useEffect } from 'react';
import { Loaded } from '@/components/Loaded';
import { ZoneList } from '@/components/settings/ZoneList';
import { Notice } from '@/components/ui/notice';
import { Screen, goBack } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/useMe';
import { useSave } from '@/lib/hooks/useSave';
import { cityOf } from '@/lib/zones';

export default function TimeZoneScreen(): ReactElement {
  const me = useMe();
  const { save, isSuccess, error } = useSave('updateMe');
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <Screen title="Time zone" scroll={false}>
      <Text variant="muted" className="px-4 pt-4">
        Your days and weeks follow this zone. A change applies at once, and past check-ins keep their dates.
      </Text>
      {error && <Notice tone="error" message={messageOf(error)} className="mx-4 mt-4" />}
      <Loaded query={me}>
        {({ timezone: current }) => (
          <ZoneList
            current={current}
            onPick={(timezone) => save({ body: { timezone } }, `Time zone set to ${cityOf(timezone)}`)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
