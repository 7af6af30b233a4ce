import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';

export function MatchingTerms(): ReactElement {
  return (
    <View>
      <ListRow
        icon={Lock}
        title="Names and numbers stay on your phone"
        subtitle="Each number is scrambled into a hash. Only the hashes are sent and stored."
      />
      <ListRow
        icon={Eye}
        title="People with your number can find you"
        subtitle="They see your name, but not your picture. Delete your number in Settings at any time."
      />
      <ListRow
        icon={Handshake}
        title="You choose whom to ask"
        subtitle="Nobody is told that you searched, and no training is shared until they accept."
      />
    </View>
  );
}
