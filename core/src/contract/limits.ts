export const LIMITS = {
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 52_000_000,
  jsonBytes: 1024 * 1024,
  nameCharacters: 40,
  /** A reverse-geocoded name comes from the phone's system, so it gets more room than a typed one. */
  areaNameCharacters: 120,
  messageCharacters: 2000,
  reasonCharacters: 280,
  captionCharacters: 280,
  places: 50,
  partners: 50,
  contactHashes: 10_000,
  groups: 50,
  groupMembers: 20,
  /** For one user, on each server process. */
  sockets: 100,
  calendarDays: 366,
} as const;

/** What one user may store in a UTC day. */
export const DAILY_LIMITS = { checkIns: 20, photos: 60, messages: 5000, invites: 100, tickets: 20 } as const;
