import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentImages} from '../../hooks/images/useCurrentImages';
import type {SheetState} from '../../hooks/useSheet';
import type {PartialPerson} from '../../store/safety';
import {useMyId} from '../../store/session';
import {CornerGlow} from '../art/CornerGlow';
import {Avatar} from '../Avatar';
import {HostRecord} from '../events/HostRecord';
import {MenuSheet} from '../sheets/MenuSheet';
import {Tag} from '../Tag';
import {Typography} from '../Typography';
import {useSafetyItems} from './useSafetyItems';

/** The profile card: all that one user may know of another. */
export function PersonSheet({
  person,
  ...sheet
}: SheetState & {person: PartialPerson}): ReactNode {
  const {t} = useTranslation();
  const {report, block} = useSafetyItems();
  const {id, nickname, region} = person;
  const [avatar = null] = useCurrentImages(
    sheet.open && person.avatar ? [person.avatar] : [],
  ).usable;
  const isMe = useMyId() === id;
  const items = [
    report({kind: 'user', id}),
    ...(avatar ? [report({kind: 'image', id: avatar.id})] : []),
    block(person),
  ];
  return (
    <MenuSheet
      {...sheet}
      title={t('person.card')}
      message={isMe ? t('person.you') : undefined}
      items={isMe ? [] : items}>
      <View className="items-center gap-2 overflow-hidden rounded-3xl bg-page px-4 py-6">
        <CornerGlow />
        <View className="rounded-full bg-card p-1">
          <Avatar key={id} of={{id, nickname, avatar}} size={88} />
        </View>
        <Typography variant="heading" className="max-w-full text-center">
          {nickname}
        </Typography>
        {region && <Tag icon={Location} label={t(`regions.${region}`)} />}
      </View>
      <HostRecord key={id} hostId={id} onOpenEvent={sheet.onClose} />
    </MenuSheet>
  );
}
