import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'failed';

/** `ask` lets the system show its prompt. */
export async function cameraAccess(ask: boolean): Promise<CameraAccess> {
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'granted' : 'denied';
}

/** Neither prompts nor opens the camera. */
export async function isCameraAllowed(): Promise<boolean> {
  return (await cameraAccess(false)) === 'granted';
}
