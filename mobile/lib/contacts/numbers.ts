import { type PhoneNumber, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** What a phone dials after a pause or a wait. */
const DIALLED_AFTER = /(\d)\s*[,;pw].*$/i;
/** Mexico has dropped the 1 before mobile numbers, and address books still hold it. */
const OLD_MEXICAN_MOBILE = /^\+521(?=\d{10}$)/;
/** Argentina's mobile numbers are saved with and without their 9. */
const ARGENTINE_MOBILE = /^\+549(?=\d{10}$)/;

function parse(text: string, region: string | null | undefined): PhoneNumber | undefined {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const dialled = text.replace(DIALLED_AFTER, '$1');
  // People write 00 also where the international prefix is another, and there it is tried second.
  return [dialled, dialled.replace(/^\D*00/, '+')]
    .map((form) => parsePhoneNumberFromString(form, country)?.number)
    .map((e164) => e164 && parsePhoneNumberFromString(e164.replace(OLD_MEXICAN_MOBILE, '+52')))
    .find((number): number is PhoneNumber => Boolean(number && number.isPossible()));
}

const canonical = ({ number }: PhoneNumber): string => number.replace(ARGENTINE_MOBILE, '+54');

/** The one E.164 form of a number, however it was saved. Undefined for an entry that is no number. */
export function e164Of(text: string, region: string | undefined): string | undefined {
  const number = parse(text, region);
  return number && canonical(number);
}

export interface OwnNumber {
  e164: string;
  /** Where the address book's national numbers are taken to be. */
  region: string | undefined;
  /** Shown back, so that a wrong country is noticed. */
  readable: string;
}

export function ownNumberOf(typed: string, phoneRegion: string | null | undefined): OwnNumber | undefined {
  const number = parse(typed, phoneRegion);
  if (!number?.isValid()) return undefined;
  return { e164: canonical(number), region: number.country, readable: number.formatInternational() };
}
