import type { ReactElement } from 'react';
import { ProfilePhotoEditor } from '@/components/account/ProfilePhotoEditor';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useMe } from '@/lib/hooks/account/useMe';

export default function ProfilePhotoScreen(): ReactElement {
  return (
    <LoadedScreen title="Profile photo" query={useMe()}>
      {(me) => <ProfilePhotoEditor me={me} />}
    </LoadedScreen>
  );
}
