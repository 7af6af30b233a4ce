/** Apple's and Google's libraries run only on phones, so the web app signs in by e-mail. */
export function SocialButtons(): null {
  return null;
}
