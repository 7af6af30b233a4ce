import { SECOND_MS } from '@fitness/core';
import type { CameraView } from 'expo-camera';
import { CAMERA_QUALITY, type Picture } from './picture';

const FIRST_FRAME_TIMEOUT_MS = 5 * SECOND_MS;

/** The camera says that it is ready shortly before its first frame arrives. */
function firstFrameOf(video: HTMLVideoElement): Promise<unknown> {
  if (video.readyState >= video.HAVE_FUTURE_DATA) return Promise.resolve();
  return new Promise((resolve, reject) => {
    video.addEventListener('canplay', resolve, { once: true });
    setTimeout(() => reject(new Error('The camera sent no frame')), FIRST_FRAME_TIMEOUT_MS);
  });
}

/** Copies the viewfinder, the app's only video. expo-camera waits for `HAVE_ENOUGH_DATA`, which WebKit may never reach. */
export async function takePicture(_camera: CameraView): Promise<Picture> {
  const video = document.querySelector('video');
  const context = document.createElement('canvas').getContext('2d');
  if (!video || !context) throw new Error('The viewfinder cannot be read');
  await firstFrameOf(video);

  const size = { width: video.videoWidth, height: video.videoHeight };
  Object.assign(context.canvas, size);
  context.drawImage(video, 0, 0);
  return { ...size, uri: context.canvas.toDataURL('image/jpeg', CAMERA_QUALITY) };
}
