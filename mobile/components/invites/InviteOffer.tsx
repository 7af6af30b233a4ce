import LinkOff from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { type Reader, useInvite } from './useInvite';

export function InviteOffer({ token, reader }: { token: string; reader: Reader }): ReactElement {
  const { inviter, invalid, accepting, acceptError, accept, leave } = useInvite(token, reader);

  if (invalid) {
    return (
      <Screen className="justify-center">
        <EmptyState
          icon={LinkOff}
          title="Link no longer valid"
          text="It has been used or has expired. Ask your partner for a new one."
          action={<Button label="Open the app" onPress={leave} />}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {inviter.data && acceptError && <Notice tone="error" message={messageOf(acceptError)} />}
      {inviter.data && <Button label="Accept invite" loading={accepting} onPress={accept} />}
      <Button label="Not now" variant="ghost" onPress={leave} />
    </>
  );
  return (
    <Screen className="justify-center" footer={footer}>
      <Loaded query={inviter}>
        {({ displayName, avatarUrl }) => (
          <View className="items-center gap-4">
            <Avatar name={displayName} url={avatarUrl} size={88} />
            <Text variant="title" className="text-center">
              {displayName} invited you to train together
            </Text>
            <Text tone="muted" className="text-center">
              Partners see each other’s check-in photos, places and streaks, and can excuse a missed day.
            </Text>
            {reader === 'signed-out' && (
              <Text variant="muted" className="text-center">
                You will sign in next. If you install the app first, paste this link in its Partners tab.
              </Text>
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
