import { useEffect, useState } from 'react';
import { type CameraAccess, cameraAccess, isCameraAllowed } from '@/lib/check-ins/camera-access';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';

interface CameraGate {
  access: CameraAccess | 'checking';
  retry(): void;
  reportFailure(): void;
}

let wasAllowed = false;

/** Reads the permission ahead of the tap, so that a check-in starts the camera and the GPS with its first frame. */
export function useCameraHeadStart(): void {
  useEffect(
    () =>
      void isCameraAllowed().then(
        (isAllowed) => (wasAllowed = isAllowed),
        () => undefined,
      ),
    [],
  );
}

export function useCameraAccess(): CameraGate {
  const [access, setAccess] = useState<CameraGate['access']>(wasAllowed ? 'granted' : 'checking');
  const reportFailure = (): void => setAccess((known) => (known === 'denied' ? known : 'failed'));
  const check = (ask: boolean): void => void cameraAccess(ask).then(setAccess, reportFailure);

  useEffect(() => void cameraAccess(true).then(setAccess, () => setAccess('failed')), []);
  useEffect(() => {
    if (access === 'denied') wasAllowed = false;
  }, [access]);
  useOnForeground(() => {
    if (access === 'denied' || access === 'failed') check(false);
  });

  return { access, retry: () => check(true), reportFailure };
}
