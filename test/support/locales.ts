import type { Locale } from '../../src/domain/locale';

export const ENGLISH_LOCALE: Locale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};
