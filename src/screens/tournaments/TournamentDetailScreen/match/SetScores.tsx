import {termsOf} from '@hitoase/contract/competition/sportRules';
import {sides, type Match} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../../../components/Typography';
import type {ScoreEntry} from '../../../../hooks/tournaments/useScoreEntry';
import {useBoard} from '../useBoard';
import {ScoreInput} from './ScoreInput';

interface Props {
  match: Match;
  entry: ScoreEntry;
}

/** A line of two boxes for each set. The next line appears while the match can go on. */
export function SetScores({match, entry}: Props): ReactNode {
  const {setRows, type, refusal, refusedSet} = entry;
  const {t} = useTranslation('translation', {keyPrefix: 'match'});
  const {tournament, view} = useBoard();
  const terms = termsOf(tournament);

  return (
    <View className="gap-2 rounded-3xl border border-line bg-page p-3">
      <View className="flex-row items-end gap-2 pl-[76px]">
        {sides.map(side => (
          <Typography key={side} variant="label" className="flex-1 text-center">
            {view.side(match, side)}
          </Typography>
        ))}
      </View>
      {setRows.map((typed, index) => {
        const set = t('set', {...terms, number: index + 1});
        const isRefused = refusedSet === index + 1;
        return (
          <View key={index} className="flex-row flex-wrap items-center gap-2">
            <Typography variant="tag" tone="soft" className="w-[68px]">
              {set}
            </Typography>
            {sides.map(side => (
              <ScoreInput
                key={side}
                label={t('setScoreOf', {team: view.side(match, side), set})}
                text={typed[side]}
                className={clsx(
                  'h-14 flex-1 bg-card text-[28px]',
                  isRefused ? 'border-error' : 'border-outline',
                )}
                onChange={text =>
                  type({
                    sets: setRows.map((other, at) =>
                      at === index ? {...typed, [side]: text} : other,
                    ),
                  })
                }
              />
            ))}
            {isRefused && (
              <Typography
                role="alert"
                variant="caption"
                tone="error"
                className="w-full pl-[76px]">
                {refusal}
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}
