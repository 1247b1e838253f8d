import type {Team} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldCover} from '../../../components/art/FieldCover';
import {Avatar} from '../../../components/Avatar';
import {CheckNote} from '../../../components/images/CheckNote';
import {PhotoViewer} from '../../../components/images/PhotoViewer';
import {LinkedText} from '../../../components/LinkedText';
import {ReportTeamButton} from '../../../components/safety/ReportTeamButton';
import {ScrollBody} from '../../../components/ScrollBody';
import {SkeletonBlock, Skeleton} from '../../../components/states/Skeleton';
import {Tag} from '../../../components/Tag';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {useSheet} from '../../../hooks/useSheet';
import {useMyId} from '../../../store/session';
import {TeamTags} from './TeamTags';

interface Props {
  team: Team;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export const TeamPageSkeleton = (): ReactNode => (
  <Skeleton>
    <SkeletonBlock className="mx-5 h-64" />
    <SkeletonBlock className="mx-5 h-6 w-32" />
    <SkeletonBlock className="mx-5 h-44" />
  </Skeleton>
);

function Crest({team}: {team: Team}): ReactNode {
  const {t} = useTranslation();
  const [viewer, openViewer] = useSheet();
  const reportable = useMyId() !== team.ownerId;
  const crest = <Avatar of={team} size={88} />;
  return team.photo ? (
    <>
      <Touchable
        aria-label={t('photos.open', {number: 1})}
        onPress={openViewer}>
        {crest}
      </Touchable>
      <PhotoViewer {...viewer} images={[team.photo]} reportable={reportable} />
    </>
  ) : (
    crest
  );
}

/** A team's crest and name on its sport's ground, above whatever else is shown. */
export function TeamPage({team, onRefresh, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {sport, recruiting, about} = team;
  return (
    <ScrollBody onRefresh={onRefresh}>
      <View className="overflow-hidden rounded-3xl bg-card">
        <View className="h-32">
          <FieldCover sport={sport} />
          {recruiting && (
            <View className="absolute left-3 top-3">
              <Tag tone="accent-text" label={t('recruiting.tag')} />
            </View>
          )}
          <ReportTeamButton team={team} />
        </View>
        <View className="-mt-12 items-center gap-2 px-4 pb-5">
          <View className="rounded-full bg-card p-1">
            <Crest team={team} />
          </View>
          <Typography
            role="heading"
            variant="title"
            className="self-stretch text-center">
            {team.name}
          </Typography>
          <View className="flex-row flex-wrap justify-center gap-2">
            <TeamTags team={team} />
          </View>
          {recruiting && about ? (
            <Typography selectable tone="soft" className="self-stretch pt-2">
              <LinkedText text={about} />
            </Typography>
          ) : null}
          {team.photo?.status === 'pending' && (
            <CheckNote image={team.photo} className="text-center" />
          )}
        </View>
      </View>
      {children}
    </ScrollBody>
  );
}
