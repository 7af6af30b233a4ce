import type { CameraAccess } from './camera-access';

/** expo-camera would report a missing or busy camera as a refusal, and the advice for those differs. */
export async function cameraAccess(): Promise<CameraAccess> {
  if (!window.isSecureContext) return 'denied';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'failed';
  }
}
