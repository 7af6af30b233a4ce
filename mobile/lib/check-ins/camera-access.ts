import { Camera } from 'expo-camera';

export type CameraAccess = 'granted' | 'denied' | 'failed';

/** `ask` lets the system show its prompt. */
export async function cameraAccess(ask: boolean): Promise<CameraAccess> {
  const { granted } = await (ask
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync());
  return granted ? 'granted' : 'denied';
}
