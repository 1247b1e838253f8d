import type {User} from '@hitoase/contract/accounts';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {UploadTile} from '../../../components/images/UploadTile';
import {MenuSheet, type MenuItem} from '../../../components/sheets/MenuSheet';
import {Touchable} from '../../../components/Touchable';
import {useUpdateMe} from '../../../hooks/account/useUpdateMe';
import {useUploads} from '../../../hooks/images/useUploads';
import {useSheet} from '../../../hooks/useSheet';
import {useOnline} from '../../../store/connection';

export function AvatarPicker({me}: {me: User}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const online = useOnline();
  const [menu, openMenu] = useSheet();
  const update = useUpdateMe();
  const {uploads, pick, retry, remove} = useUploads(({id}) =>
    update.attempt({avatarId: id}),
  );
  const choose = (): void => pick(1);
  const clear = (): void =>
    update.confirmThenRun(
      {
        title: t('avatar.removeQuestion'),
        action: t('remove'),
        destructive: true,
      },
      {avatarId: null},
    );
  const {avatar, currentAvatar} = me;
  const removal: MenuItem =
    currentAvatar && currentAvatar.id !== avatar?.id
      ? {
          label: t('avatar.withdraw'),
          caption: t('avatar.withdrawCaption'),
          icon: RotateLeft,
          onPress: () => update.run({avatarId: currentAvatar.id}),
        }
      : {label: t('remove'), icon: Trash, destructive: true, onPress: clear};

  return (
    <View>
      {uploads[0] ? (
        <UploadTile
          upload={uploads[0]}
          onRetry={retry}
          onRemove={remove}
          className="h-[72px] w-24"
        />
      ) : (
        <Touchable
          aria-label={t('avatar.change')}
          disabled={!online}
          className="rounded-full border-2 border-accent p-[3px]"
          onPress={me.avatar ? openMenu : choose}>
          <Avatar of={me} size={62} />
          {online && (
            <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-page bg-ink p-[5px]">
              <Icon glyph={Camera} tone="on-ink" size={14} bold />
            </View>
          )}
        </Touchable>
      )}
      <MenuSheet
        {...menu}
        title={t('avatar.title')}
        message={t('private')}
        items={[
          {label: t('avatar.choose'), icon: GalleryAdd, onPress: choose},
          removal,
        ]}
      />
    </View>
  );
}
