import {toLanguage} from '@hitoase/contract/languages';
import {useTranslation} from 'react-i18next';
import {
  formatDate,
  formatHours,
  runsPastMidnight,
  type Span,
} from '../../translations/formats';
import {useIsNarrow} from './useIsNarrow';

/** "Fri 8 Jan 19:00 – 21:00". Where it needs two lines, it breaks inside neither a date nor the hours. */
export function useDayAndHours(): (span: Span) => string {
  const language = toLanguage(useTranslation().i18n.language);
  const narrow = useIsNarrow(375);
  return span =>
    [
      formatDate(span.startsAt, 'day', language),
      formatHours(span, language, '\n'),
    ].join(narrow && !runsPastMidnight(span) ? '\n' : ' ');
}
