import type {Conversation} from '@hitoase/contract/chat';
import Bell from 'iconsax-react-nativejs/dist/esm/Notification';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../../components/IconButton';
import {useMuteChat} from '../../../../hooks/chat/useMuteChat';
import {useOnline} from '../../../../store/connection';
import {popToast} from '../../../../utils/toast';

export function MuteButton({
  id,
  muted,
}: Pick<Conversation, 'id' | 'muted'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat'});
  const online = useOnline();
  const mute = useMuteChat();
  return (
    <IconButton
      variant={muted ? 'fill' : 'page'}
      icon={muted ? VolumeSlash : Bell}
      label={t(muted ? 'unmute' : 'mute')}
      disabled={!online || mute.pending}
      onPress={() =>
        mute.run({id, muted: !muted}, () =>
          popToast(t(muted ? 'nowUnmuted' : 'nowMuted')),
        )
      }
    />
  );
}
