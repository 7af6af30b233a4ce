import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import LogIn from 'lucide-react-native/icons/log-in';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { CreateGroupAction } from '@/components/groups/CreateGroupAction';
import { JoinGroupAction } from '@/components/groups/JoinGroupAction';
import { InviteAction } from '@/components/invites/InviteAction';
import { HAS_ADDRESS_BOOK } from '@/lib/contacts/address-book';

export interface WayToAdd {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  start(): void;
}

const BY_CONTACTS: WayToAdd = {
  icon: BookUser,
  title: 'Find contacts',
  subtitle: 'See who already uses the app',
  start: () => router.push('/find-contacts'),
};

const waysOf = ({ invite, create, join }: Record<'invite' | 'create' | 'join', () => void>): WayToAdd[] => [
  { icon: UserPlus, title: 'Invite link', subtitle: 'Ask a friend to be your partner', start: invite },
  ...(HAS_ADDRESS_BOOK ? [BY_CONTACTS] : []),
  { icon: Users, title: 'Create group', subtitle: 'A chat and a leaderboard', start: create },
  { icon: LogIn, title: 'Join group', subtitle: 'With a member’s code or link', start: join },
];

/** Holds their sheets, which must outlast the rows that open them: a first group takes those rows away. */
export function WaysToAdd({ children }: { children: (ways: WayToAdd[]) => ReactNode }): ReactElement {
  return (
    <InviteAction>
      {(invite) => (
        <CreateGroupAction>
          {(create) => (
            <JoinGroupAction>{(join) => children(waysOf({ invite, create, join }))}</JoinGroupAction>
          )}
        </CreateGroupAction>
      )}
    </InviteAction>
  );
}
