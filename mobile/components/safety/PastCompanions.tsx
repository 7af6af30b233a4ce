import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { usePastCompanions } from '@/lib/hooks/safety/queries';
import type { SafetyTarget } from './SafetyRows';
import { SafetySheet } from './SafetySheet';

export function PastCompanions(): ReactElement {
  const people = usePastCompanions().data?.people ?? [];
  const [target, setTarget] = useState<SafetyTarget>();
  return (
    <View>
      {people.length > 0 && <Text variant="heading">Former partners and group members</Text>}
      {people.map((person) => (
        <ListRow
          key={person.userId}
          leading={<Avatar id={person.userId} name={person.displayName} />}
          title={person.displayName}
          aria-label={`Report or block ${person.displayName}`}
          onPress={() => setTarget(person)}
        />
      ))}
      {target && <SafetySheet target={target} onClose={() => setTarget(undefined)} />}
    </View>
  );
}
