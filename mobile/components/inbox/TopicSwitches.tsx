import { ALERT_TOPICS } from '@fitness/core';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { DEVICE_LIMITS, MAIL_LIMITS, type Reach, howItArrives } from '@/lib/wording/delivery';
import { TopicSwitch } from './TopicSwitch';

function Limits({ device, mail }: Reach): ReactElement | null {
  const limits = [device && DEVICE_LIMITS[device], mail && mail !== 'available' && MAIL_LIMITS[mail]].filter(
    Boolean,
  );
  if (limits.length === 0) return null;
  const remedy = device === 'alerts-off' && (
    <Button label="Open Settings" variant="outline" onPress={() => void Linking.openSettings()} />
  );
  return <Notice tone={remedy ? 'warning' : 'info'} message={limits.join(' ')} action={remedy} />;
}

export function TopicSwitches({ reach }: { reach: Reach }): ReactElement {
  const { mail, muted } = reach;
  return (
    <>
      <Limits {...reach} />
      {mail === 'available' && (
        <Card className="gap-1 pt-2">
          <TopicSwitch topic="mail" muted={muted} />
          {!muted.has('mail') && !muted.has('reminders') && (
            <TopicSwitch topic="reminder-mail" muted={muted} />
          )}
          <Text variant="caption">
            {muted.has('mail') ? 'Sign-in codes still arrive.' : MAIL_LIMITS.available}
          </Text>
        </Card>
      )}
      <View>
        {ALERT_TOPICS.filter((topic) => topic !== 'mail').map((topic) => (
          <TopicSwitch key={topic} topic={topic} muted={muted} footnote={howItArrives(topic, reach)} />
        ))}
      </View>
    </>
  );
}
