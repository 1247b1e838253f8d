import type {Standing} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../../../components/Typography';
import {TeamAvatar} from '../components/TeamAvatar';
import {useBoard} from '../useBoard';

interface Props {
  standing: Standing;
  withAvatar: boolean;
  /** The line under the name. */
  children: ReactNode;
}

/** A row's rank and team. */
export function TeamCell({standing, withAvatar, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {tournament} = useBoard();
  const {teamId, rank, byName} = standing;
  const entry = tournament.entries.find(other => other.teamId === teamId);
  return (
    <View className="flex-1 flex-row items-center gap-1.5">
      <Typography variant="label" className="min-w-6 text-center">
        {rank ?? '–'}
        {byName && '*'}
      </Typography>
      {withAvatar && <TeamAvatar teamId={teamId} size={26} />}
      <View className="flex-1">
        <Typography
          tone={entry?.withdrawn ? 'soft' : 'ink'}
          numberOfLines={1}
          className="mr-1.5">
          {entry?.withdrawn && (
            <Typography variant="tag" tone="error">
              {t('standings.withdrawn')}{' '}
            </Typography>
          )}
          {entry?.teamName}
        </Typography>
        {children}
      </View>
    </View>
  );
}
