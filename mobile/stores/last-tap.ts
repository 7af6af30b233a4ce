import { create } from 'zustand';

/** A second tap this soon and this near is the other half of a double tap. */
export const DOUBLE_TAP = { withinMs: 400, withinPoints: 24 } as const;

interface Spot {
  pageX: number;
  pageY: number;
}

/** Where a control was tapped, for as long as another tap there would make it a double tap. */
export const useLastTap = create<{ spot: Spot | null }>(() => ({ spot: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export function rememberTap({ pageX, pageY }: Spot): void {
  clearTimeout(expiry);
  useLastTap.setState({ spot: { pageX, pageY } });
  expiry = setTimeout(() => useLastTap.setState({ spot: null }), DOUBLE_TAP.withinMs);
}

export function repeatsLastTap({ pageX, pageY }: Spot): boolean {
  const { spot } = useLastTap.getState();
  return spot !== null && Math.hypot(pageX - spot.pageX, pageY - spot.pageY) < DOUBLE_TAP.withinPoints;
}
