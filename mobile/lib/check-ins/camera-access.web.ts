import type { CameraAccess } from './camera-access';

export async function isCameraAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
}

/** expo-camera would report a missing or busy camera as a refusal, and the advice for those differs. */
export async function cameraAccess(): Promise<CameraAccess> {
  if (!window.isSecureContext) return 'denied';
  // Opening a camera is slow, so it is tried only when the browser does not say that it is allowed.
  if (await isCameraAllowed().catch(() => false)) return 'granted';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'failed';
  }
}
