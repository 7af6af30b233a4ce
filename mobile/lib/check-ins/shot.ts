import type { CameraView } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { type Fix, type GpsReading, freshFixOf } from '@/lib/location/fix';
import { serverNowMs } from '@/stores/clock';
import type { Picture } from './picture';
import { takePicture } from './take-picture';

/** What one press of the shutter records. Its id becomes the check-in's. */
export interface Shot {
  id: string;
  picture: Picture;
  capturedAtMs: number;
  /** Null when the GPS had nothing fresh and accurate at that moment. */
  fix: Fix | null;
}

export async function takeShot(camera: CameraView, reading: GpsReading | null): Promise<Shot> {
  const atShutter = { id: randomUUID(), capturedAtMs: serverNowMs(), fix: freshFixOf(reading) };
  return { ...atShutter, picture: await takePicture(camera) };
}
