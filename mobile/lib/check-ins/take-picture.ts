import type { CameraView } from 'expo-camera';
import { CAMERA_QUALITY, type Picture } from './picture';

export function takePicture(camera: CameraView): Promise<Picture> {
  return camera.takePictureAsync({ quality: CAMERA_QUALITY });
}
