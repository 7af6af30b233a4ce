/** A browser cannot read it. */
export const HAS_ADDRESS_BOOK = false;
