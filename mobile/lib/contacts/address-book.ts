export const HAS_ADDRESS_BOOK = true;
