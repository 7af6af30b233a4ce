import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useCameraHeadStart } from '@/lib/hooks/check-ins/useCameraAccess';
import { useTodaysSession } from '@/lib/hooks/check-ins/useTodaysSession';
import type { Training } from '@/lib/training';

/** Steps back once today has a session, sent or not, since another check-in would not count. */
export function CheckInButton({ training }: { training: Training }): ReactElement {
  const hasSession = useTodaysSession(training).delivery !== 'none';
  useCameraHeadStart();
  return (
    <Button
      label="Check in"
      icon={Camera}
      variant={hasSession ? 'secondary' : 'primary'}
      onPress={() => router.push('/check-in')}
      className="min-h-14"
    />
  );
}
