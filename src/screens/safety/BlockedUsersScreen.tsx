import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {CardsSkeleton} from '../../components/states/Skeleton';
import {Typography} from '../../components/Typography';
import {useBlockedUsers} from '../../hooks/safety/useBlocks';
import {useFindGame} from '../../hooks/useFindGame';
import {BlockedCard} from './components/BlockedCard';

export function BlockedUsersScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'blocked'});
  const blocked = useBlockedUsers();
  const findGame = useFindGame();
  const intro = (
    <Typography tone="soft" className="pb-3">
      {t('intro')}
    </Typography>
  );
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList
        query={blocked}
        header={blocked.data?.length ? intro : undefined}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon={ShieldTick}
            title={t('empty')}
            message={t('emptyMessage')}
            action={findGame}
          />
        }
        renderItem={({item}) => <BlockedCard user={item} />}
      />
    </Screen>
  );
}
