import type { CameraView } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { type Fix, type GpsReading, freshFixOf } from '@/lib/location/fix';
import { serverNowMs } from '@/stores/clock';

const CAMERA_QUALITY = 0.85;
const FIRST_FRAME_WAIT_MS = 100;
const FIRST_FRAME_TRIES = 30;

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** What one press of the shutter records. Its id becomes the check-in's. */
export interface Shot {
  id: string;
  picture: Picture;
  capturedAtMs: number;
  /** Null when the GPS had nothing fresh and accurate at that moment. */
  fix: Fix | null;
}

/** In a browser the camera says that it is ready shortly before its first frame arrives. */
async function takePicture(camera: CameraView, triesLeft = FIRST_FRAME_TRIES): Promise<Picture> {
  try {
    return await camera.takePictureAsync({ quality: CAMERA_QUALITY, imageType: 'jpg' });
  } catch (error) {
    const isEarly = error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_WAIT_MS));
    return takePicture(camera, triesLeft - 1);
  }
}

export async function takeShot(camera: CameraView, reading: GpsReading | null): Promise<Shot> {
  const atShutter = { id: randomUUID(), capturedAtMs: serverNowMs(), fix: freshFixOf(reading) };
  return { ...atShutter, picture: await takePicture(camera) };
}
