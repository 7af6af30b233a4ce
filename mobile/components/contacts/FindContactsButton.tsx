import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';

export function FindContactsButton({ className }: { className?: string }): ReactElement {
  return (
    <Button
      label="Find contacts"
      icon={BookUser}
      variant="outline"
      onPress={() => router.push('/find-contacts')}
      className={className}
    />
  );
}
