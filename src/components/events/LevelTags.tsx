import type {EventSummary} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../Tag';

export function LevelTags({event}: {event: EventSummary}): ReactNode {
  const {t} = useTranslation();
  const {beginnersWelcome, levelNote} = event;
  const welcome = beginnersWelcome ? t('beginners.welcome') : null;
  return (
    <>
      {welcome ? <Tag tone="success" label={welcome} /> : null}
      {levelNote && levelNote !== welcome ? <Tag label={levelNote} /> : null}
    </>
  );
}
