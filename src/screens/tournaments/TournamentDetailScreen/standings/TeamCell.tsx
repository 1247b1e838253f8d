import type {Standing} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {dotted, teamName} from '../../../../../translations/tournamentWords';
import {Typography} from '../../../../components/Typography';
import {TeamAvatar} from '../components/TeamAvatar';
import {useBoard} from '../useBoard';

interface Props {
  standing: Standing;
  withdrawn: boolean;
  caption: string;
}

const WIDE_ENOUGH_FOR_AVATARS = 375;

/** A row's rank, team and caption. */
export function TeamCell({standing, withdrawn, caption}: Props): ReactNode {
  const {t} = useTranslation();
  const {tournament} = useBoard();
  const {width} = useWindowDimensions();
  const {teamId, rank, byName} = standing;
  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <Typography variant="label" className="min-w-6 text-center">
        {rank ?? '–'}
        {byName && '*'}
      </Typography>
      {width >= WIDE_ENOUGH_FOR_AVATARS && (
        <TeamAvatar teamId={teamId} size={26} />
      )}
      <View className="flex-1">
        <Typography tone={withdrawn ? 'soft' : 'ink'} numberOfLines={1}>
          {teamName(tournament, teamId)}
        </Typography>
        <Typography variant="caption" tone="soft" numberOfLines={1}>
          {dotted(withdrawn && t('entries.withdrawn'), caption)}
        </Typography>
      </View>
    </View>
  );
}
