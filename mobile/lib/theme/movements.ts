/** How a view differs from where the layout puts it. */
interface Pose {
  opacity?: number;
  x?: number;
  y?: number;
  scale?: number;
  radians?: number;
}

export interface Movement {
  durationMs: number;
  repeats?: boolean;
  /** `elapsed` runs from 0 to 1. Phones call this on the UI thread, so it must be a worklet. */
  poseAt: (elapsed: number) => Pose;
}

export const REORDER_MS = 450;

export const FADE_IN: Movement = {
  durationMs: 300,
  poseAt: (elapsed) => {
    'worklet';
    return { opacity: elapsed };
  },
};

export const SLIDE_IN: Movement = {
  durationMs: 200,
  poseAt: (elapsed) => {
    'worklet';
    return { x: -400 * (1 - elapsed) ** 2 };
  },
};

/** Grows from a fifth of its size, overshoots and settles. */
export const SPRING_IN: Movement = {
  durationMs: 900,
  poseAt: (elapsed) => {
    'worklet';
    return { scale: 1 - 0.8 * (1 - elapsed) ** 4 * Math.cos(3 * Math.PI * elapsed) };
  },
};

export const PULSE: Movement = {
  durationMs: 1800,
  repeats: true,
  poseAt: (elapsed) => {
    'worklet';
    return { opacity: 1 - 0.55 * Math.sin(Math.PI * elapsed) ** 2 };
  },
};
