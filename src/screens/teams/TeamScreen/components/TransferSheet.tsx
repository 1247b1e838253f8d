import type {Member, TeamDetail} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Avatar} from '../../../../components/Avatar';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useTransferTeam} from '../../../../hooks/teams/useTeamActions';
import type {SheetState} from '../../../../hooks/useSheet';
import {popToast} from '../../../../utils/toast';

export function TransferSheet({
  team,
  ...sheet
}: SheetState & {team: TeamDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const transfer = useTransferTeam();
  const heirs = team.members.filter(({role}) => role === 'member');

  function choose({id: userId, nickname: name}: Member): void {
    sheet.onClose();
    transfer.confirmThenRun(
      {
        title: t('teams.transfer.title', {name}),
        message: t('teams.transfer.message'),
        action: t('teams.transfer.action'),
      },
      {id: team.id, userId},
      () => popToast(t('teams.transfer.done', {name})),
    );
  }

  function invite(): void {
    sheet.onClose();
    navigation.navigate('InviteToTeam', {id: team.id});
  }

  return (
    <Sheet
      {...sheet}
      title={t('teams.transfer.action')}
      message={t(
        heirs.length > 0 ? 'teams.transfer.choose' : 'teams.transfer.nobody',
      )}>
      <View>
        {heirs.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar of={member} />}
            title={member.nickname}
            caption={t(`regions.${member.region}`)}
            onPress={() => choose(member)}
          />
        ))}
        {heirs.length === 0 && (
          <ActionButton label={t('invites.title')} onPress={invite} />
        )}
      </View>
    </Sheet>
  );
}
