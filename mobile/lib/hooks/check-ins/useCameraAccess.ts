import { useEffect, useState } from 'react';
import { type CameraAccess, cameraAccess } from '@/lib/check-ins/camera-access';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';

interface CameraGate {
  access: CameraAccess | 'checking';
  retry(): void;
  reportFailure(): void;
}

export function useCameraAccess(): CameraGate {
  const [access, setAccess] = useState<CameraGate['access']>('checking');
  const reportFailure = (): void => setAccess('failed');
  const check = (ask: boolean): void => void cameraAccess(ask).then(setAccess, reportFailure);

  useEffect(() => void cameraAccess(true).then(setAccess, () => setAccess('failed')), []);
  useOnForeground(() => {
    if (access === 'denied' || access === 'failed') check(false);
  });

  return { access, retry: () => check(true), reportFailure };
}
