import type {EventSummary} from '@hitoase/contract/events';
import type {Language} from '@hitoase/contract/languages';
import {useTranslation} from 'react-i18next';
import {formatHours} from '../../../translations/formats';

export const useTimeSpan = (
  span: Pick<EventSummary, 'startsAt' | 'endsAt'>,
): string => formatHours(span, useTranslation().i18n.language as Language);
