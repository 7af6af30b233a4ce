import type { CameraView } from 'expo-camera';
import { CAMERA_QUALITY, type Picture } from './picture';

/** A phone takes a photo of its own and not a frame of the preview, so there is nothing to wait for. */
export function awaitFirstFrame(onFrame: () => void, _onFailure: () => void): () => void {
  onFrame();
  return () => undefined;
}

export function takePicture(camera: CameraView): Promise<Picture> {
  return camera.takePictureAsync({ quality: CAMERA_QUALITY });
}
