import type {Team} from '@hitoase/contract/teams';
import {CommonActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {containsId, queryClient} from '../../services/queryClient';
import {popToast} from '../../utils/toast';
import {forgetChat} from '../chat/chatCache';
import {eventKeys} from '../events/eventCache';
import {refetchTeams, teamKeys} from './teamCache';

const INBOX = {name: 'Tabs', params: {screen: 'Inbox'}};

/** For a team that the user is out of: closes its screens and drops its data. */
export function useForgetTeam(): (
  team: Pick<Team, 'id' | 'conversationId'>,
) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function closeScreensOf(ids: unknown[]): void {
    const open = navigation.getState()?.routes ?? [];
    const kept = open.filter(
      ({params = {}}) => !('id' in params && ids.includes(params.id)),
    );
    if (kept.length < open.length) {
      const routes: Array<{name: string}> = kept.length > 0 ? kept : [INBOX];
      navigation.dispatch(
        CommonActions.reset({index: routes.length - 1, routes}),
      );
      popToast(t('teams.noLongerMember'), 'info');
    }
  }

  return ({id, conversationId}) => {
    closeScreensOf([id, conversationId]);
    forgetChat(conversationId);
    queryClient.removeQueries({queryKey: teamKeys.detail(id)});
    queryClient.removeQueries({
      queryKey: eventKeys.all,
      type: 'inactive',
      predicate: containsId('"membersOnly":true'),
    });
    void refetchTeams();
  };
}
