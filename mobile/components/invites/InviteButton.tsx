import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { InviteAction, type InviteActionProps } from './InviteAction';

type InviteButtonProps = Omit<InviteActionProps, 'children'> &
  Partial<Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'loading' | 'className'>>;

export function InviteButton({ group, prepare, onInvited, ...look }: InviteButtonProps): ReactElement {
  return (
    <InviteAction group={group} prepare={prepare} onInvited={onInvited}>
      {(invite) => <Button label="Invite a partner" icon={UserPlus} onPress={invite} {...look} />}
    </InviteAction>
  );
}
