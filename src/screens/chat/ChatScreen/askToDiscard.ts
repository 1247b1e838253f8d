import {translator} from '../../../../translations/translator';
import {askToConfirm} from '../../../store/confirmation';
import {dropUnsent, isQueued, type Unsent} from '../../../store/outbox';

export function askToDiscard(messages: Unsent[]): void {
  const clientIds = messages.map(({clientId}) => clientId);
  void askToConfirm({
    title: translator.t('chat.discardQuestion', {count: messages.length}),
    message: messages.some(isQueued)
      ? translator.t('chat.mayHaveArrived')
      : undefined,
    action: translator.t('chat.discard'),
    destructive: true,
  }).then(
    yes => yes && dropUnsent(({clientId}) => clientIds.includes(clientId)),
  );
}
