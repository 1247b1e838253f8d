import {translator} from '../../../../translations/translator';
import {askToConfirm} from '../../../store/confirmation';
import {dropUnsent, type Unsent} from '../../../store/outbox';

export function askToDiscard(messages: Unsent[]): void {
  const clientIds = messages.map(({clientId}) => clientId);
  void askToConfirm({
    title: translator.t('chat.discardQuestion', {count: messages.length}),
    action: translator.t('chat.discard'),
    destructive: true,
  }).then(
    yes => yes && dropUnsent(({clientId}) => clientIds.includes(clientId)),
  );
}
