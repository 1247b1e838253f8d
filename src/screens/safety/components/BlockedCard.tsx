import type {BlockedUser} from '@hitoase/contract/blocks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useUnblock} from '../../../hooks/safety/useBlocks';
import {popToast} from '../../../utils/toast';

export function BlockedCard({user}: {user: BlockedUser}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'blocked'});
  const unblock = useUnblock();
  const {id, nickname: name, blockedAt} = user;
  const question = {
    title: t('question', {name}),
    message: t('message'),
    action: t('unblock'),
  };
  return (
    <Card rows className="mb-2">
      <ListRow
        leading={<Avatar of={{id, name}} />}
        title={name}
        caption={t('since', {blockedAt})}
        control={
          <ActionButton
            variant="tonal"
            compact
            needsNetwork
            label={t('unblock')}
            aria-label={t('unblockName', {name})}
            pending={unblock.pending}
            onPress={() =>
              unblock.confirmThenRun(question, {userId: id}, () =>
                popToast(t('done', {name})),
              )
            }
          />
        }
      />
    </Card>
  );
}
