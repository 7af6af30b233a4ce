/** A browser cannot read the address book. */
export function FindContactsButton(): null {
  return null;
}
