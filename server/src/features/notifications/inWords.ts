import type {Language} from '@hitoase/contract/languages';
import type {Notification} from '@hitoase/contract/notifications';
import {translator} from '../../../../translations/translator';
import type {Vault} from '../../platform/vault';
import {openAnnouncement} from './sealedAnnouncement';
import type {NotificationRow} from './queries';

function bodyLines(
  vault: Vault,
  {kind, words}: NotificationRow,
  language: Language,
): string[] {
  if (kind === 'announcement') {
    return words.announcement
      ? [openAnnouncement(vault, words.announcement).text]
      : [];
  }
  const t = translator.getFixedT(language);
  if (words.dates && words.dates.length > 1) {
    return [t('severalWeeks', {title: words.title, dates: words.dates})];
  }
  // A changed event's context, such as "time-fee", gives a line for each change.
  const lines: Array<Record<string, unknown>> =
    kind === 'event-changed'
      ? String(words.context)
          .split('-')
          .map(context => ({...words, context}))
      : [words];
  return [
    ...lines.map(line => t(`notificationWords.${kind}.body`, line)),
    ...(words.laterWeeks
      ? [t('alsoLaterWeeks', {count: words.laterWeeks})]
      : []),
  ];
}

export function inWords(
  vault: Vault,
  row: NotificationRow,
  language: Language,
): Notification {
  const {id, kind, subject, read, gone, createdAt} = row;
  const words: Record<string, unknown> = row.words;
  const title = translator.getFixedT(language)(
    `notificationWords.${kind}.title`,
    words,
  );
  const body = bodyLines(vault, row, language).join('\n');
  return {id, kind, ...subject, title, body, read, gone, createdAt};
}
