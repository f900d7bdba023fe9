/** The phone's conventions for numbers and dates. */
export interface Locale {
  /** BCP 47 tag. */
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
