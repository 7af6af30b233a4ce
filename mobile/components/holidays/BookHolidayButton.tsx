import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/button';

export function BookHolidayButton({ variant }: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  return (
    <Button
      label="Book a holiday"
      icon={TreePalm}
      variant={variant}
      onPress={() => router.push('/holidays/new')}
    />
  );
}
