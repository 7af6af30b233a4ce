import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';

export function BookHolidayButton(): ReactElement {
  return <Button label="Book a holiday" icon={TreePalm} onPress={() => router.push('/holidays/new')} />;
}
