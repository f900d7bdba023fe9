import type { Locale } from '../../src/domain/locale';
import { LOCALES } from '../fakes/deviceServices';

export const ENGLISH_LOCALE: Locale = LOCALES['en-US'];
export const GERMAN_LOCALE: Locale = LOCALES['de-DE'];
