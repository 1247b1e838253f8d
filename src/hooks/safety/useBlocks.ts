import type {BlockedUser} from '@hitoase/contract/blocks';
import {useTranslation} from 'react-i18next';
import {blocksApi} from '../../services/safetyApi';
import type {PartialPerson} from '../../store/safety';
import {popToast} from '../../utils/toast';
import {useAction, type ActionOf} from '../useAction';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {refreshVisible} from './refreshVisible';

export const useBlockedUsers = (): PagedQuery<BlockedUser> =>
  usePagedQuery(['blocks'], cursor => blocksApi.list({cursor}));

/** Says what a block does, and blocks on a yes. */
export function useAskToBlock(): (
  person: PartialPerson,
  onBlocked?: () => void,
) => void {
  const {t} = useTranslation('translation', {keyPrefix: 'blocking'});
  const block = useAction(blocksApi.block, () => void refreshVisible());
  return ({id: userId, nickname: name}, onBlocked) =>
    block.confirmThenRun(
      {
        title: t('title', {name}),
        message: t('message'),
        action: t('action'),
        destructive: true,
      },
      {userId},
      () => {
        popToast(t('done', {name}));
        onBlocked?.();
      },
    );
}

export const useUnblock = (): ActionOf<typeof blocksApi.unblock> =>
  useAction(blocksApi.unblock, () => refreshVisible());
