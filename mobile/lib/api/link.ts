import { SERVER_URL } from './address';

/** A path's address for other people. Only the web app has no `SERVER_URL`, and its page has an origin. */
export function linkTo(path: string): string {
  return (SERVER_URL || window.location.origin) + path;
}
