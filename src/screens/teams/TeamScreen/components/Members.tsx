import type {Member, TeamDetail} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import UserMinus from 'iconsax-react-nativejs/dist/esm/UserMinus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {FirstFew} from '../../../../components/FirstFew';
import {IconButton} from '../../../../components/IconButton';
import {PersonRow} from '../../../../components/PersonRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Tag} from '../../../../components/Tag';
import {useRemoveMember} from '../../../../hooks/teams/useTeamActions';
import {useOnline} from '../../../../store/connection';
import {useMyId} from '../../../../store/session';

export function Members({team}: {team: TeamDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const myId = useMyId();
  const remove = useRemoveMember();
  const {id, members} = team;
  const mine = team.ownerId === myId;

  const askToRemove = ({id: userId, nickname: name}: Member): void =>
    remove.confirmThenRun(
      {
        title: t('teams.remove.title', {name}),
        message: t('teams.remove.message'),
        action: t('teams.remove.action'),
        destructive: true,
      },
      {id, userId},
    );

  return (
    <View>
      <SectionHeader title={t('teams.memberList')}>
        {mine && (
          <ActionButton
            variant="text"
            compact
            label={t('invites.invite')}
            onPress={() => navigation.navigate('InviteToTeam', {id})}
          />
        )}
      </SectionHeader>
      <Card rows>
        <FirstFew count={12}>
          {members.map(member => (
            <PersonRow
              key={member.id}
              person={member}
              note={
                member.role === 'owner' ? (
                  <Tag tone="price" label={t('teams.owner')} />
                ) : (
                  member.id === myId && (
                    <Tag tone="accent-text" label={t('teams.you')} />
                  )
                )
              }
              control={
                mine &&
                member.id !== myId && (
                  <IconButton
                    variant="page"
                    icon={UserMinus}
                    label={t('teams.remove.label', {name: member.nickname})}
                    disabled={!online || remove.pending}
                    onPress={() => askToRemove(member)}
                  />
                )
              }
            />
          ))}
        </FirstFew>
      </Card>
    </View>
  );
}
