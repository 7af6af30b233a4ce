import type { Palette } from './palette';

export const TONE_COLOR = {
  default: 'foreground',
  muted: 'mutedForeground',
  primary: 'primaryText',
  success: 'successText',
  warning: 'warningText',
  destructive: 'destructiveText',
  info: 'infoText',
  onPrimary: 'primaryForeground',
} as const satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONE_COLOR;
export type SurfaceTone = Exclude<Tone, 'onPrimary'>;

export const SOFT_SURFACE: Record<SurfaceTone, string> = {
  default: 'bg-muted',
  muted: 'bg-muted',
  primary: 'bg-primary-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  destructive: 'bg-destructive-soft',
  info: 'bg-info-soft',
};
