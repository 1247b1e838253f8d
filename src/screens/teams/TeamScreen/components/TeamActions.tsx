import type {TeamDetail} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {Icon} from '../../../../components/Icon';
import {ListRow} from '../../../../components/ListRow';
import {useForgetTeam} from '../../../../hooks/teams/useForgetTeam';
import {
  useDeleteTeam,
  useLeaveTeam,
} from '../../../../hooks/teams/useTeamActions';
import {useSheet} from '../../../../hooks/useSheet';
import {askToConfirm, type Question} from '../../../../store/confirmation';
import {useMyId} from '../../../../store/session';
import {showToast} from '../../../../utils/toast';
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
      showToast(t(`${way}.done`, {name}));
    });
  const handOverFirst = (): void =>
    void askToConfirm(question('handOverFirst')).then(
      yes => yes && openTransfer(),
    );

  return (
    <Card rows>
      {mine && (
        <>
          <ListRow
            leading={<Icon glyph={Edit2} />}
            title={t('edit')}
            onPress={() => navigation.navigate('EditTeam', {id})}
          />
          <ListRow
            leading={<Icon glyph={Crown1} />}
            title={t('transfer.action')}
            onPress={openTransfer}
          />
          <TransferSheet {...transferSheet} team={team} />
        </>
      )}
      <ListRow
        leading={<Icon glyph={Logout} tone="error" />}
        tone="error"
        title={t('leave.action')}
        onPress={mine ? handOverFirst : () => part('leave')}
      />
      {mine && (
        <ListRow
          leading={<Icon glyph={Trash} tone="error" />}
          tone="error"
          title={t('delete.action')}
          onPress={() => part('delete')}
        />
      )}
    </Card>
  );
}
