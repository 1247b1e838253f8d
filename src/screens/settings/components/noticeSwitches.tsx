import type {Favourite} from '@hitoase/contract/favourites';
import type {NoticeKind} from '@hitoase/contract/notifications';
import type {Team} from '@hitoase/contract/teams';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SportTile} from '../../../components/art/SportTile';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {useUpdateFavourite} from '../../../hooks/favourites/useFavourites';
import {
  useMuteKind,
  useMuteTeam,
} from '../../../hooks/notifications/useNoticeSettings';
import {useOnline} from '../../../store/connection';

interface Props {
  title: string;
  caption?: string;
  leading?: ReactNode;
  on: boolean;
  /** A change is being saved: the switch shows it already. */
  pending: boolean;
  onChange: (on: boolean) => void;
}

function SwitchRow({on, pending, onChange, ...row}: Props): ReactNode {
  const online = useOnline();
  const [wanted, setWanted] = useState(on);
  return (
    <ListRow
      {...row}
      control={
        <Toggle
          label={[row.title, row.caption].filter(Boolean).join(' · ')}
          on={pending ? wanted : on}
          disabled={!online}
          onChange={next => {
            if (!pending) {
              setWanted(next);
              onChange(next);
            }
          }}
        />
      }
    />
  );
}

export function TeamSwitch({
  team,
  muted,
}: {
  team: Team;
  muted: boolean;
}): ReactNode {
  const {run, pending} = useMuteTeam();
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
  const {id, region, sport, gender} = favourite;
  const {t} = useTranslation();
  const {run, pending} = useUpdateFavourite();
  return (
    <SwitchRow
      leading={<SportTile sport={sport} size={40} />}
      title={t(`sports.${sport}`)}
      caption={`${t(`regions.${region}`)} · ${t(`genderConditions.${gender}`)}`}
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
  kind: NoticeKind;
  muted: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {run, pending} = useMuteKind();
  return (
    <SwitchRow
      title={t(`noticeKinds.${kind}`)}
      on={!muted}
      pending={pending}
      onChange={on => run({kind, muted: !on})}
    />
  );
}
