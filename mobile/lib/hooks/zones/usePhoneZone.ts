import { useCalendars } from 'expo-localization';

/** The name of the phone's time zone, which follows its settings. Null if the phone does not say. */
export function usePhoneZone(): string | null {
  return useCalendars()[0].timeZone;
}
