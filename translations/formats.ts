import {inJapan, japanDay, type Moment} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {enGB} from 'date-fns/locale/en-GB';
import {ja} from 'date-fns/locale/ja';

const locales = {en: enGB, ja};

export const datePatterns = {
  time: {en: 'HH:mm', ja: 'HH:mm'},
  dayTitle: {en: 'EEEE', ja: 'M月d日'},
  dayNote: {en: 'd MMM', ja: 'EEEE'},
  monthDay: {en: 'd MMM', ja: 'M月d日'},
  /** For use under a heading that names the year. */
  monthDayOnly: {en: 'd MMM', ja: 'M月d日'},
  day: {en: 'EEE d MMM', ja: 'M月d日(E)'},
  dayTime: {en: 'EEE d MMM HH:mm', ja: 'M月d日(E) HH:mm'},
  date: {en: 'd MMM yyyy', ja: 'yyyy年M月d日'},
  shortDay: {en: 'd MMM', ja: 'M月d日'},
  /** A line never breaks inside it. */
  listedDay: {en: 'd\u00a0MMM', ja: 'M/d'},
  month: {en: 'MMMM yyyy', ja: 'yyyy年M月'},
  weekdayInitial: {en: 'EEEEE', ja: 'EEEEE'},
};
export type DateStyle = keyof typeof datePatterns;

const otherYearPatterns: typeof datePatterns = {
  ...datePatterns,
  dayTitle: {en: 'EEEE', ja: 'yyyy年M月d日'},
  dayNote: {en: 'd MMM yyyy', ja: 'EEEE'},
  monthDay: datePatterns.date,
  shortDay: {en: 'd MMM yy', ja: 'yyyy/M/d'},
  day: {en: 'EEE d MMM yyyy', ja: 'yyyy年M月d日(E)'},
  dayTime: {en: 'EEE d MMM yyyy HH:mm', ja: 'yyyy年M月d日(E) HH:mm'},
};

/** In Japan time. A date in another year than this one names its year. */
export function formatDate(
  moment: Moment,
  style: DateStyle,
  language: Language,
): string {
  const date = inJapan(moment);
  const patterns = isSameYear(date, inJapan(Date.now()))
    ? datePatterns
    : otherYearPatterns;
  return format(date, patterns[style][language], {locale: locales[language]});
}

export const formatDayList = (days: Moment[], language: Language): string =>
  days
    .map(day => formatDate(day, 'listedDay', language))
    .join({en: ', ', ja: '、'}[language]);

export interface Span {
  startsAt: string;
  endsAt: string;
}

export const runsPastMidnight = ({startsAt, endsAt}: Span): boolean =>
  japanDay(startsAt) < japanDay(Date.parse(endsAt) - 1);

/** "19:00 – 21:00", with the end's day if it runs past midnight. */
export function formatHours(
  {startsAt, endsAt}: Span,
  language: Language,
  beforeEndDay = ' ',
): string {
  const end = runsPastMidnight({startsAt, endsAt})
    ? beforeEndDay + formatDate(endsAt, 'dayTime', language)
    : ` ${formatDate(endsAt, 'time', language)}`;
  return `${formatDate(startsAt, 'time', language)} –${end}`;
}

const thousands = new Intl.NumberFormat('ja-JP');

export const formatYen = (amount: number): string =>
  `¥${thousands.format(amount)}`;

export const dotted = (
  ...parts: Array<string | false | null | undefined>
): string => parts.filter(Boolean).join(' · ');
