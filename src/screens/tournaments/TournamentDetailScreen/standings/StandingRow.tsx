import type {Image} from '@hitoase/contract/images';
import {clsx} from 'clsx';
import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TableRow} from '../../../../../translations/tournament/tables';
import {Avatar} from '../../../../components/Avatar';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';

/** Passed as props, because a row that called `useBoard` would redraw at every result. */
export interface TeamStanding {
  row: TableRow;
  photo?: Image | null;
  mine: boolean;
  onOpen: (teamId: string) => void;
  /** Called with the height that the row needs to show its whole name. */
  onMeasure: (height: number) => void;
}

/** What differs between a table's row and a ranking's. */
export interface RowParts {
  /** What a screen reader says for the whole row. */
  label: string;
  withAvatar: boolean;
  caption: string;
  underName?: ReactNode;
  trailing?: ReactNode;
}

const TeamName = memo(
  ({name, withdrawn}: {name: string; withdrawn: boolean}): ReactNode => {
    const {t} = useTranslation();
    return (
      <Typography tone={withdrawn ? 'soft' : 'ink'}>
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
  row: {teamId, rank, byName, name, withdrawn, qualifies},
  photo,
  mine,
  onOpen,
  onMeasure,
  label,
  withAvatar,
  caption,
  underName,
  trailing,
}: TeamStanding & RowParts): ReactNode {
  const avatar = useMemo(
    () => <Avatar of={{id: teamId, name, photo}} size={26} />,
    [teamId, name, photo],
  );
  return (
    <View role="listitem" aria-label={label} className="my-px flex-1">
      <Touchable
        aria-label={label}
        className={clsx(
          'flex-1 flex-row items-center gap-1.5 rounded-2xl px-2',
          mine ? 'bg-accent-soft' : 'bg-card',
        )}
        onPress={() => onOpen(teamId)}>
        <View
          className={clsx(
            'min-w-6 rounded-full py-0.5',
            qualifies && 'bg-accent',
          )}>
          <Typography
            variant="label"
            tone={qualifies ? 'on-tile' : 'ink'}
            className="text-center">
            {rank ?? '–'}
            {byName && '*'}
          </Typography>
        </View>
        {withAvatar && avatar}
        <View
          className={clsx('flex-1 py-1.5', withAvatar && 'pl-1')}
          onLayout={({nativeEvent}) => onMeasure(nativeEvent.layout.height)}>
          <TeamName name={name} withdrawn={withdrawn} />
          <Typography variant="caption" tone="soft" numberOfLines={1}>
            {caption}
          </Typography>
          {underName}
        </View>
        {trailing}
      </Touchable>
    </View>
  );
}
