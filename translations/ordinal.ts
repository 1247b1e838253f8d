import type {Language} from '@hitoase/contract/languages';
import {enGB} from 'date-fns/locale/en-GB';

/** A place in a ranking: "2nd", or "2位". */
export const formatOrdinal = (place: number, language: Language): string =>
  language === 'ja' ? `${place}位` : enGB.localize.ordinalNumber(place);
