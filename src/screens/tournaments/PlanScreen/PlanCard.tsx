import {fitProblem} from '@hitoase/contract/competition/fit';
import {groupSizes} from '@hitoase/contract/competition/league';
import {workloadOf, type PlanName} from '@hitoase/contract/competition/plans';
import {clsx} from 'clsx';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {usePlanWords} from '../../../hooks/tournaments/useTournamentView';
import {useDuration} from '../../../hooks/useDuration';
import {useColours} from '../../../hooks/useTheme';
import {useMatchDay} from '../../../store/matchDay';
import type {RuleProps} from './ruleProps';

interface Props extends Pick<RuleProps, 'plan'> {
  name: PlanName | 'custom';
  entrants: number;
  chosen: boolean;
  onPress?: () => void;
}

const TWO_GROUPS = [
  {x: 0, y: 2, size: 21},
  {x: 0, y: 27, size: 21},
];
const ONE_GROUP = [{x: 0, y: 12, size: 26}];

/** A lime square is a group, and the lines are the matches after it. */
const diagrams: Record<
  Props['name'],
  {groups: typeof ONE_GROUP; lines?: string}
> = {
  'groups-knockout': {
    groups: TWO_GROUPS,
    lines: 'M28 5h11v14H28M28 31h11v14H28M39 12h10v26H39M49 25h9',
  },
  'groups-placement': {
    groups: TWO_GROUPS,
    lines: 'M31 5h24M31 18h24M31 32h24M31 45h24',
  },
  'league-final': {groups: ONE_GROUP, lines: 'M33 16h13v18H33M46 25h11'},
  league: {groups: [{x: 8, y: 4, size: 42}]},
  knockout: {
    groups: [],
    lines: 'M3 5h22v14H3M3 31h22v14H3M25 12h17v26H25M42 25h14',
  },
  custom: {groups: ONE_GROUP, lines: 'M33 17h24M33 33h24M41 12v10M50 28v10'},
};

export function PlanCard({
  name,
  plan,
  entrants,
  chosen,
  onPress,
}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'plan'});
  const {accent, ink} = useColours();
  const {courts, matchMinutes} = useMatchDay();
  const duration = useDuration();
  const words = usePlanWords(plan);
  const {format, rules} = plan;
  const {groups, lines} = diagrams[name];
  const sizes = groupSizes(entrants, rules.groups);
  const workload = useMemo(
    () =>
      !fitProblem(rules, entrants) &&
      workloadOf({format, rules}, entrants, courts),
    [format, rules, entrants, courts],
  );

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      className={clsx(
        'flex-row items-center gap-3.5 rounded-3xl border-2 px-4 py-3',
        chosen ? 'border-accent bg-accent-soft' : 'border-card bg-card',
      )}
      onPress={onPress}>
      <View aria-hidden>
        <Svg width={58} height={50}>
          {groups.map(({size, ...at}) => (
            <Rect
              key={at.y}
              {...at}
              width={size}
              height={size}
              rx={7}
              fill={accent}
            />
          ))}
          {lines && (
            <Path d={lines} stroke={ink} strokeWidth={1.5} fill="none" />
          )}
        </Svg>
      </View>
      <View className="flex-1">
        <Typography variant="label">{t(`names.${name}`)}</Typography>
        <Typography variant="caption" tone="soft">
          {name === 'custom'
            ? words.outline()
            : t(`captions.${name}`, {
                groups: rules.groups,
                size: words.between(Math.min(...sizes), Math.max(...sizes)),
                places: rules.playoffs[0]?.size,
              })}
        </Typography>
        {workload && (
          <Typography variant="tag" tone="accent-text">
            {t('workload', {
              count: workload.matches,
              each: words.between(workload.fewest, workload.most),
              length: duration(workload.waves * matchMinutes),
            })}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}
