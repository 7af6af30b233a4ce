/** The server takes 200 characters for each diagnostic. */
const MAX_CHARACTERS = 200;

export function systemName(): string {
  return navigator.userAgent.slice(0, MAX_CHARACTERS);
}
