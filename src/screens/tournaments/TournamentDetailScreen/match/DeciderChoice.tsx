import {termsOf} from '@hitoase/contract/competition/sportRules';
import {deciderMethods, sides, type Match} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipChoice} from '../../../../components/ChipChoice';
import {Typography} from '../../../../components/Typography';
import type {ScoreEntry} from '../../../../hooks/tournaments/useScoreEntry';
import {useBoard} from '../useBoard';
import {ScoreStepper} from './ScoreStepper';

interface Props {
  match: Match;
  entry: ScoreEntry;
}

/** How a level knockout match was decided. It keeps its room, so that the steppers don't jump. */
export function DeciderChoice({match, entry}: Props): ReactNode {
  const {t} = useTranslation();
  const {tournament, view} = useBoard();
  const {shootout, decider, isLevel, type, addShootout} = entry;
  const shootoutName = t(`terms.shootouts.${termsOf(tournament).shootout}`);

  return (
    <View className="gap-2 border-b border-line pb-3">
      <Typography variant="tag" tone="soft">
        {t('match.ifLevel')}
      </Typography>
      <ChipChoice
        label={t('match.ifLevel')}
        disabled={!isLevel}
        value={
          decider?.method ?? (shootout ? ('shootout' as const) : undefined)
        }
        options={[
          {value: 'shootout' as const, label: shootoutName},
          ...deciderMethods.map(value => ({
            value,
            label: t(`match.deciders.${value}`),
          })),
        ]}
        onPick={method =>
          method === 'shootout'
            ? addShootout()
            : type({decider: {...decider, method}, shootout: null})
        }
      />
      {decider && (
        <>
          <Typography variant="tag" tone="soft">
            {t('match.deciderWinner')}
          </Typography>
          <ChipChoice
            label={t('match.deciderWinner')}
            value={decider.winner}
            options={sides.map(value => ({
              value,
              label: view.side(match, value, 30),
            }))}
            onPick={winner => type({decider: {...decider, winner}})}
          />
        </>
      )}
      {shootout && (
        <View className="flex-row gap-3">
          {sides.map(side => (
            <View
              key={side}
              className="flex-1 rounded-3xl border border-line bg-page p-2">
              <ScoreStepper
                small
                label={t('match.shootoutOf', {
                  team: view.side(match, side),
                  shootout: shootoutName,
                })}
                text={shootout[side]}
                onChange={text => type({shootout: {...shootout, [side]: text}})}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
