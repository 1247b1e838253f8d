import {MESSAGE_MAX, messageText} from '@hitoase/contract/chat';
import {countCharacters} from '@hitoase/contract/fields';
import {clsx} from 'clsx';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeIssue} from '../../../../../translations/translator';
import {BottomBar} from '../../../../components/BottomBar';
import {
  PlainInput,
  type PlainInputHandle,
} from '../../../../components/form/PlainInput';
import {IconButton} from '../../../../components/IconButton';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useOnline} from '../../../../store/connection';
import {keepDraft, queueDraft, useOutbox} from '../../../../store/outbox';
import {attachPhotos} from '../attachPhotos';
import {DraftPhotos} from './DraftPhotos';

interface Props {
  id: string;
  onSent: () => void;
}

interface KeyPress {
  key: string;
  keyCode?: number;
  shiftKey?: boolean;
  isComposing?: boolean;
}

const PHOTOS_AT_ONCE = 5;
const IME_KEY_CODE = 229;
const COUNTER_FROM = MESSAGE_MAX * 0.9;

/**
 * Enter also confirms a Japanese conversion, so it sends only where the
 * keyboard says that none is under way. A phone's Return starts a new line.
 */
const isSendKey = ({key, keyCode, shiftKey, isComposing}: KeyPress): boolean =>
  key === 'Enter' &&
  !shiftKey &&
  isComposing === false &&
  keyCode !== IME_KEY_CODE;

export function Composer({id, onSent}: Props): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const prompt = useIsNarrow() ? 'chat.message' : 'chat.placeholder';
  const input = useRef<PlainInputHandle>(null);
  const photos = useOutbox(({draftPhotos}) => draftPhotos[id]) ?? [];
  const hasPhotos = photos.length > 0;
  const draft = useOutbox(({drafts}) => drafts[id] ?? '');
  const length = countCharacters(draft);
  const {data: text, error} = messageText.safeParse(draft);
  const issue = error?.issues[0];
  const canSend = online && !issue && (hasPhotos || Boolean(text));

  function send(): void {
    if (canSend) {
      queueDraft(id, text ?? null);
      input.current?.clear();
      onSent();
    }
  }

  return (
    <BottomBar>
      {hasPhotos && <DraftPhotos conversationId={id} photos={photos} />}
      {(issue || length >= COUNTER_FROM) && (
        <Typography
          variant="caption"
          tone={issue ? 'error' : 'soft'}
          className="text-center">
          {issue && `${describeIssue(t, issue.message)} `}
          {length}/{MESSAGE_MAX}
        </Typography>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          variant="page"
          icon={text ? GalleryAdd : Gallery}
          label={t(text ? 'chat.addPhoto' : 'chat.sendPhoto')}
          disabled={!online || photos.length >= PHOTOS_AT_ONCE}
          onPress={() =>
            attachPhotos(id, PHOTOS_AT_ONCE - photos.length, onSent)
          }
        />
        <PlainInput
          ref={input}
          multiline
          aria-label={t('chat.message')}
          placeholder={t(hasPhotos ? 'chat.caption' : prompt)}
          defaultValue={draft}
          onChangeText={typed => keepDraft(id, typed)}
          onKeyPress={event => {
            if (isSendKey(event.nativeEvent)) {
              event.preventDefault();
              send();
            }
          }}
          className={clsx(
            'max-h-32 min-h-11 rounded-[22px] border px-4 py-2.5 text-[14px] font-medium',
            issue ? 'border-error' : 'border-outline focus:border-ink',
          )}
        />
        <IconButton
          variant="fill"
          icon={Send2}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </BottomBar>
  );
}
