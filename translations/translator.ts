import type {Moment} from '@hitoase/contract/japanTime';
import {keysOf} from '@hitoase/contract/keysOf';
import {languages, toLanguage} from '@hitoase/contract/languages';
import {createInstance, type TFunction} from 'i18next';
import {en} from './en';
import {
  datePatterns,
  formatDate,
  formatDayList,
  formatHours,
  formatYen,
  type Span,
} from './formats';
import {ja} from './ja';
import {formatOrdinal} from './ordinal';

type Merged<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First & Merged<Rest>
  : unknown;
type Messages = Merged<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Messages};
  }
}

/** The words of the app and of the server, merged from one file per area. */
export const translator = createInstance();

void translator.init({
  lng: 'en',
  resources: {},
  // React and the page templates escape what they show.
  interpolation: {escapeValue: false},
});

for (const language of languages) {
  for (const area of {en, ja}[language]) {
    translator.addResourceBundle(language, 'translation', area, true);
  }
}

// Lets a message say {{fee, yen}} or {{startsAt, dayTime}}.
const {formatter} = translator.services;
formatter?.add('yen', formatYen);
formatter?.add('ordinal', (place: number, language) =>
  formatOrdinal(place, toLanguage(language)),
);
formatter?.add('hours', (span: Span, language) =>
  formatHours(span, toLanguage(language)),
);
formatter?.add('dayList', (days: Moment[], language) =>
  formatDayList(days, toLanguage(language)),
);
for (const style of keysOf(datePatterns)) {
  formatter?.add(style, (moment: Moment, language) =>
    formatDate(moment, style, toLanguage(language)),
  );
}

/** Translates a field schema's issue, such as `tooLong:60` or `listedHost:bad.example`. */
export function describeIssue(t: TFunction, issue: string): string {
  const [key, detail] = issue.split(/:(.*)/);
  return t(`issues.${key as keyof Messages['issues']}`, {
    limit: Number(detail),
    match: detail,
  });
}
