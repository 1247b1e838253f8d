import {badgeCodes} from '@hitoase/contract/badges';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {SkeletonBlock, Skeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useBadges} from '../../hooks/badges/useBadges';
import {BadgeCard} from './components/BadgeCard';
import {BadgeGrid} from './components/BadgeGrid';

const skeleton = (
  <Skeleton>
    <BadgeGrid>
      {badgeCodes.map(code => (
        <Card key={code} className="items-center gap-2.5">
          <SkeletonBlock className="h-16 w-16" />
          <SkeletonBlock className="h-3.5 w-3/4" />
          <SkeletonBlock className="h-3 w-full" />
        </Card>
      ))}
    </BadgeGrid>
  </Skeleton>
);

export function BadgesScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'badges'});
  const query = useBadges();
  const earned = query.data?.filter(({earnedAt}) => earnedAt) ?? [];
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={
          query.data &&
          t('count', {earned: earned.length, total: query.data.length})
        }
      />
      <StaleBanner query={query} />
      <ScrollBody onRefresh={query.refetch}>
        <OfflineBanner />
        <Loaded query={query} skeleton={skeleton}>
          {badges => (
            <BadgeGrid>
              {[...earned, ...badges.filter(({earnedAt}) => !earnedAt)].map(
                badge => (
                  <BadgeCard key={badge.code} badge={badge} />
                ),
              )}
            </BadgeGrid>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
