import { type Group, LIMITS, appPaths } from '@fitness/core';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { InviteButton } from '@/components/invites/InviteButton';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { copyCode } from '@/lib/share/clipboard';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';

export function GroupCodeCard({ group }: { group: Group }): ReactElement {
  const { code, name, members } = group;
  const [sharing, setSharing] = useState(false);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="muted">Anyone with this code can join</Text>
          <Text
            selectable
            testID="group-code"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="text-3xl font-bold tracking-widest"
          >
            {code}
          </Text>
        </View>
        <IconButton icon={Copy} label="Copy code" tone="primary" onPress={() => void copyCode(code)} />
      </View>
      {members.length >= LIMITS.groupMembers ? (
        <Notice message="This group is full. Nobody can join until a member leaves." />
      ) : (
        <>
          <Button label="Share link or QR code" icon={Share2} onPress={() => setSharing(true)} />
          <InviteButton label="Invite one person" variant="outline" group={group} />
        </>
      )}
      <ShareLinkSheet
        open={sharing}
        onClose={() => setSharing(false)}
        title={`Invite to ${name}`}
        explanation={`One link for everyone, up to ${LIMITS.groupMembers} members. It works until the code changes.`}
        message={`Join ${name} with the code ${code}:`}
        path={`${appPaths.join(code)}?seal=${group.seal}`}
      />
    </Card>
  );
}
