import type {TeamDetail} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {LinkRow} from '../../../../components/LinkRow';
import {useForgetTeam} from '../../../../hooks/teams/useForgetTeam';
import {
  useDeleteTeam,
  useLeaveTeam,
} from '../../../../hooks/teams/useTeamActions';
import {useSheet} from '../../../../hooks/useSheet';
import {askToConfirm, type Question} from '../../../../store/confirmation';
import {useMyId} from '../../../../store/session';
import {popToast} from '../../../../utils/toast';
import {TransferSheet} from './TransferSheet';

export function TeamActions({team}: {team: TeamDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'teams'});
  const navigation = useNavigation();
  const userId = useMyId() ?? '';
  const forgetTeam = useForgetTeam();
  const actions = {leave: useLeaveTeam(), delete: useDeleteTeam()};
  const [transferSheet, openTransfer] = useSheet();
  const {id, name} = team;
  const mine = team.ownerId === userId;

  const question = (topic: 'leave' | 'delete' | 'handOverFirst'): Question => ({
    title: t(`${topic}.title`, {name}),
    message: t(`${topic}.message`),
    action: t(`${topic}.action`),
    destructive: topic !== 'handOverFirst',
  });
  const part = (way: keyof typeof actions): void =>
    actions[way].confirmThenRun(question(way), {id, userId}, () => {
      forgetTeam(team);
      popToast(t(`${way}.done`, {name}));
    });
  const handOverFirst = (): void =>
    team.members.length === 1
      ? openTransfer()
      : void askToConfirm(question('handOverFirst')).then(
          yes => yes && openTransfer(),
        );

  return (
    <Card rows>
      {mine && (
        <>
          <LinkRow
            icon={Edit2}
            title={t('edit')}
            onPress={() => navigation.navigate('EditTeam', {id})}
          />
          <LinkRow
            icon={Crown1}
            title={t('transfer.action')}
            onPress={openTransfer}
          />
          <TransferSheet {...transferSheet} team={team} />
        </>
      )}
      <LinkRow
        icon={Logout}
        tone="error"
        title={t('leave.action')}
        onPress={mine ? handOverFirst : () => part('leave')}
      />
      {mine && (
        <LinkRow
          icon={Trash}
          tone="error"
          title={t('delete.action')}
          onPress={() => part('delete')}
        />
      )}
    </Card>
  );
}
