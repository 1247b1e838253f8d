import type {Favourite} from '@hitoase/contract/favourites';
import type {PushKind} from '@hitoase/contract/notifications';
import type {Team} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SportTile} from '../../../components/art/SportTile';
import {Avatar} from '../../../components/Avatar';
import {SwitchRow} from '../../../components/SwitchRow';
import {useMuteChat} from '../../../hooks/chat/useMuteChat';
import {useUpdateFavourite} from '../../../hooks/favourites/useFavourites';
import {useFavouriteWords} from '../../../hooks/favourites/useFavouriteWords';
import {useMuteKind} from '../../../hooks/notifications/useNotificationSettings';

export function TeamSwitch({
  team,
  muted,
}: {
  team: Team;
  muted: boolean;
}): ReactNode {
  const {run, pending} = useMuteChat();
  return (
    <SwitchRow
      leading={<Avatar of={team} />}
      title={team.name}
      on={!muted}
      pending={pending}
      onChange={on => run({id: team.conversationId, muted: !on})}
    />
  );
}

export function FavouriteSwitch({
  favourite,
}: {
  favourite: Favourite;
}): ReactNode {
  const {id, sport} = favourite;
  const words = useFavouriteWords(favourite);
  const {run, pending} = useUpdateFavourite();
  return (
    <SwitchRow
      leading={<SportTile sport={sport} size={40} />}
      {...words}
      on={favourite.notify}
      pending={pending}
      onChange={notify => run({id, notify})}
    />
  );
}

export function KindSwitch({
  kind,
  muted,
}: {
  kind: PushKind;
  muted: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {run, pending} = useMuteKind();
  return (
    <SwitchRow
      title={t(`notificationKinds.${kind}`)}
      on={!muted}
      pending={pending}
      onChange={on => run({kind, muted: !on})}
    />
  );
}
