import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../domain/locale';

export function getPhoneLocale(): Locale {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? ',',
    uses24HourClock: uses24hourClock ?? true,
  };
}
