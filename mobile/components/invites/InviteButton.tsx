import { INVITE_DAYS, appPaths } from '@fitness/core';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { linkTo } from '@/lib/api/link';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { shareLink } from '@/lib/share-link';

/** Each press makes a new link, since a link serves one person. */
export function InviteButton({ variant }: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const [open, setOpen] = useState(false);
  const { mutate, data, error } = useRouteCall('createInvite');
  const path = data && appPaths.invite(data.token);

  function invite(): void {
    setOpen(true);
    mutate({ body: {} });
  }

  const footer = error ? (
    <Button label="Try again" onPress={invite} />
  ) : (
    <Button
      label="Share link"
      icon={Share2}
      disabled={!path}
      onPress={() => path && void shareLink(path, 'Be my training partner:')}
    />
  );
  return (
    <>
      <Button label="Invite a partner" icon={UserPlus} variant={variant} onPress={invite} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Invite a partner" footer={footer}>
        <Text tone="muted">
          This link works for one person, for {INVITE_DAYS} days. They will see your check-ins and your
          streak.
        </Text>
        {error && <Notice tone="error" message={messageOf(error)} />}
        {!error && !path && <Skeleton className="h-16" />}
        {path ? (
          <Text selectable testID="invite-link" className="rounded-md bg-muted p-3 text-sm">
            {linkTo(path)}
          </Text>
        ) : null}
      </Sheet>
    </>
  );
}
