import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../../components/Icon';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useQueueWaiting} from '../../../../hooks/chat/useUnsent';
import type {Unsent} from '../../../../store/outbox';
import {askToDiscard} from '../askToDiscard';

/** Beside a queued message. One that waits or is still uploading can be taken back. */
export function QueuedStatus({message}: {message: Unsent}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat'});
  const waiting = useQueueWaiting(message.conversationId);
  const status = t(waiting ? 'waiting' : 'sending');
  const caption = (
    <Typography variant="caption" tone={waiting ? 'warning' : 'soft'}>
      {status}
    </Typography>
  );
  return waiting || (message.photo && !message.image) ? (
    <Touchable
      aria-label={t('takeBack', {status})}
      className="min-h-11 min-w-11 items-end justify-end gap-0.5"
      onPress={() => askToDiscard([message])}>
      <Icon glyph={Trash} tone="soft" size={16} />
      {caption}
    </Touchable>
  ) : (
    caption
  );
}
