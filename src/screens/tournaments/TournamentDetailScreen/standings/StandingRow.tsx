import type {Image} from '@hitoase/contract/images';
import type {Standing, TeamEntry} from '@hitoase/contract/tournaments';
import {clsx} from 'clsx';
import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {Typography} from '../../../../components/Typography';

/** All that a row shows. One that read the board would redraw at every result. */
export interface TeamStanding {
  standing: Standing;
  entry?: TeamEntry;
  photo?: Image | null;
  mine: boolean;
  placing?: string;
}

interface Props extends TeamStanding {
  /** What a screen reader says for the whole row. */
  label: string;
  withAvatar: boolean;
  underName: ReactNode;
  trailing: ReactNode;
}

const TeamName = memo(
  ({name, withdrawn}: {name: string; withdrawn?: boolean}): ReactNode => {
    const {t} = useTranslation();
    return (
      <Typography tone={withdrawn ? 'soft' : 'ink'} numberOfLines={1}>
        {withdrawn && (
          <Typography variant="tag" tone="error">
            {t('standings.withdrawn')}{' '}
          </Typography>
        )}
        {name}
      </Typography>
    );
  },
);

export function StandingRow({
  standing: {teamId, rank, byName},
  entry,
  photo,
  mine,
  label,
  withAvatar,
  underName,
  trailing,
}: Props): ReactNode {
  const {teamName: name = '', withdrawn} = entry ?? {};
  const avatar = useMemo(
    () => <Avatar of={{id: teamId, name, photo}} size={26} />,
    [teamId, name, photo],
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      className={clsx(
        'my-px flex-1 flex-row items-center gap-1.5 rounded-2xl px-2',
        mine ? 'bg-accent-soft' : 'bg-card',
      )}>
      <Typography variant="label" className="min-w-6 text-center">
        {rank ?? '–'}
        {byName && '*'}
      </Typography>
      {withAvatar && avatar}
      <View className="flex-1">
        <TeamName name={name} withdrawn={withdrawn} />
        {underName}
      </View>
      {trailing}
    </View>
  );
}
