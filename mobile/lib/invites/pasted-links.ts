import { type AppPath, type Invitation, appPaths, tidyName } from '@fitness/core';

// People paste the whole message, not only its link, and mail apps hide break points in a long link.
const TOKEN_IN_TEXT = /\/invite\/([\w-]+)/i;
const CODE_IN_TEXT = /\/join\/([a-z\d-]+)/i;

export function linkedCodeIn(text: string): string | undefined {
  return CODE_IN_TEXT.exec(tidyName(text))?.[1];
}

export function invitationIn(text: string): Invitation {
  return { inviteToken: TOKEN_IN_TEXT.exec(tidyName(text))?.[1], groupCode: linkedCodeIn(text) };
}

/** The screen that a pasted one-person link opens. */
export function invitePathIn(text: string): AppPath | undefined {
  const token = invitationIn(text).inviteToken;
  return token ? appPaths.invite(token) : undefined;
}

/** The screen that a pasted invite link or join link opens. */
export function linkedPathIn(text: string): AppPath | undefined {
  const code = linkedCodeIn(text);
  return invitePathIn(text) ?? (code ? appPaths.join(code) : undefined);
}
