type Result = Record<'completesWeek' | 'didCount' | 'isConfirmed' | 'isOnItsWay' | 'isQueued', boolean>;

export function resultTitle(result: Result): string {
  if (result.completesWeek) return 'Week complete!';
  if (result.didCount) return 'Session counted!';
  if (result.isConfirmed) return 'Saved, not counted';
  if (result.isOnItsWay) return 'Sending…';
  return result.isQueued ? 'Waiting to send' : 'Not counted';
}
