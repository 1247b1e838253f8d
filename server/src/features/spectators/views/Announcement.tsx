/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {japanDay} from '@hitoase/contract/japanTime';
import type {VNode} from 'preact';
import {formatDate} from '../../../../../translations/formats';
import {useBoard} from './board';

/** The organiser's latest, in a lime bar. */
export function Announcement(): VNode | null {
  const {announcement, t, language, now} = useBoard();
  if (!announcement) {
    return null;
  }
  const {text, createdAt} = announcement;
  const style = japanDay(createdAt) === japanDay(now) ? 'time' : 'dayTime';
  return (
    <p class="announcement" role="status">
      <strong>{t('announcements.label')}</strong>
      <span>{text}</span>
      <time>{formatDate(createdAt, style, language)}</time>
    </p>
  );
}
