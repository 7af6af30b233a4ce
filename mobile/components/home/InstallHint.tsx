/** The phone app is installed already. */
export function InstallHint(): null {
  return null;
}
