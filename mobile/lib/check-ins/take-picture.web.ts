import { SECOND_MS } from '@fitness/core';
import type { CameraView } from 'expo-camera';
import { CAMERA_QUALITY, type Picture } from './picture';

const LOOK_EVERY_MS = 20;
/** What is still black after this many looks is a covered lens or an unlit room. */
const MAX_BLACK_LOOKS = (2 * SECOND_MS) / LOOK_EVERY_MS;
const MAX_LOOKS = (10 * SECOND_MS) / LOOK_EVERY_MS;
const SAMPLE_SIZE = 8;

/** The app's only video. */
const viewfinder = (): HTMLVideoElement | null => document.querySelector('video');

function copyOf(video: HTMLVideoElement, width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('The viewfinder cannot be copied');
  context.drawImage(video, 0, 0, width, height);
  return context;
}

function isBlack(video: HTMLVideoElement): boolean {
  const { data } = copyOf(video, SAMPLE_SIZE, SAMPLE_SIZE).getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  const isAlpha = (index: number): boolean => index % 4 === 3;
  return data.every((value, index) => value === 0 || isAlpha(index));
}

/** A browser's camera is "ready" before it has a frame, and its first frames may be black. Returns what stops the wait. */
export function awaitFirstFrame(onFrame: () => void, onFailure: () => void): () => void {
  let looks = 0;
  let blackLooks = 0;
  const timer = setInterval(() => {
    const video = viewfinder();
    const hasFrame = video && video.videoWidth > 0 && (!isBlack(video) || ++blackLooks > MAX_BLACK_LOOKS);
    if (!hasFrame && ++looks < MAX_LOOKS) return;
    clearInterval(timer);
    (hasFrame ? onFrame : onFailure)();
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Copies the viewfinder. expo-camera waits for `HAVE_ENOUGH_DATA`, which WebKit may never reach. */
export async function takePicture(_camera: CameraView): Promise<Picture> {
  const video = viewfinder();
  if (!video) throw new Error('There is no viewfinder');
  const { canvas } = copyOf(video, video.videoWidth, video.videoHeight);
  return { width: canvas.width, height: canvas.height, uri: canvas.toDataURL('image/jpeg', CAMERA_QUALITY) };
}
