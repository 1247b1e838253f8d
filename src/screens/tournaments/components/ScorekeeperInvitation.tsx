import type {LinkedTournament} from '@hitoase/contract/scorekeepers';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldCover} from '../../../components/art/FieldCover';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {PersonRow} from '../../../components/PersonRow';
import {ScrollBody} from '../../../components/ScrollBody';
import {Skeleton, SkeletonBlock} from '../../../components/states/Skeleton';
import {Typography} from '../../../components/Typography';
import {useDates} from '../../../hooks/useDates';
import {useIsShort} from '../../../hooks/useIsShort';

export const ScorekeeperInvitationSkeleton = (): ReactNode => (
  <Skeleton>
    <SkeletonBlock className="mx-5 h-56" />
    <SkeletonBlock className="mx-5 h-40" />
  </Skeleton>
);

/** A tournament as someone sees it before agreeing to keep its score. */
export function ScorekeeperInvitation({
  tournament: {name, sport, startsAt, venue, organiser, canScore},
}: {
  tournament: LinkedTournament;
}): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const short = useIsShort();
  return (
    <ScrollBody>
      <View className="overflow-hidden rounded-3xl bg-card">
        <View className={short ? 'h-16' : 'h-32'}>
          <FieldCover sport={sport} />
        </View>
        <View className="gap-1 p-4">
          <Typography role="heading" variant="heading" className="text-center">
            {name}
          </Typography>
          <Typography tone="soft" className="text-center">
            {`${format(startsAt, 'dayTime')}\n${venue}`}
          </Typography>
        </View>
      </View>
      <Card rows>
        <ListRow
          leading={<IconDisc icon={ClipboardText} />}
          title={t(`scorekeepers.invite.${canScore ? 'already' : 'title'}`)}
          caption={canScore ? undefined : t('scorekeepers.invite.message')}
        />
        {organiser && (
          <PersonRow person={organiser} caption={t('tournament.organiser')} />
        )}
      </Card>
    </ScrollBody>
  );
}
