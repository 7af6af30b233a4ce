export const CAMERA_QUALITY = 0.85;

export interface Picture {
  uri: string;
  width: number;
  height: number;
}
