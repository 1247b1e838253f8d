import type {Team} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../translations/formats';
import {useMyId} from '../../store/session';
import {Avatar} from '../Avatar';
import {ListRow} from '../ListRow';
import {Tag} from '../Tag';

export function TeamRow({team}: {team: Team}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mine = team.ownerId === useMyId();
  return (
    <ListRow
      leading={<Avatar of={team} />}
      title={team.name}
      caption={dotted(
        t(`sports.${team.sport}`),
        t('teams.members', {count: team.memberCount}),
      )}
      note={mine && <Tag tone="price" label={t('teams.owner')} />}
      onPress={() => navigation.navigate('Team', {id: team.id})}
    />
  );
}
