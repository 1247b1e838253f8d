import {mostSets} from '@hitoase/contract/competition/results';
import {POINTS_MAX, tiebreaks} from '@hitoase/contract/competition/rules';
import {swapped} from '@hitoase/contract/swapped';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import difference from 'lodash/difference';
import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {usePlanWords} from '../../../hooks/tournaments/useTournamentView';
import {useSheet} from '../../../hooks/useSheet';
import {NumberRow} from '../components/rows';
import type {RuleProps} from './ruleProps';

const outcomes = ['win', 'draw', 'loss', 'forfeit'] as const;

/** A table's points and tie-breaks, which can still be changed after the draw. */
export function RankingRules({plan, onChange}: RuleProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'plan'});
  const words = usePlanWords(plan);
  const [sheet, openSheet] = useSheet();
  const {points, scoring, tiebreaks: chosen} = plan.rules;
  const others = difference(tiebreaks, chosen).filter(
    tiebreak => mostSets(scoring) > 0 || !tiebreak.includes('set-'),
  );

  return (
    <>
      <View>
        <SectionHeader title={t('points.title')} />
        <Card rows>
          {outcomes.map(ending => (
            <NumberRow
              key={ending}
              title={t(`points.${ending}`)}
              value={points[ending] ?? points.loss}
              min={-POINTS_MAX}
              max={POINTS_MAX}
              onChange={value =>
                onChange({points: {...points, [ending]: value}})
              }
            />
          ))}
        </Card>
      </View>
      <View>
        <SectionHeader title={t('tiebreaks')} />
        <Card rows>
          {chosen.map((tiebreak, index) => {
            const name = words.tiebreak(tiebreak);
            const above = chosen[index - 1];
            return (
              <ListRow
                key={tiebreak}
                title={`${index + 1}. ${upperFirst(name)}`}
                control={
                  <>
                    {above && (
                      <IconButton
                        icon={ArrowUp}
                        variant="page"
                        label={t('moveUp', {name})}
                        onPress={() =>
                          onChange({
                            tiebreaks: swapped(chosen, tiebreak, above),
                          })
                        }
                      />
                    )}
                    <IconButton
                      icon={Trash}
                      variant="plain"
                      label={t('remove', {name})}
                      onPress={() =>
                        onChange({tiebreaks: without(chosen, tiebreak)})
                      }
                    />
                  </>
                }
              />
            );
          })}
          <ActionButton
            compact
            variant="text"
            icon={Add}
            label={t('addTiebreak')}
            disabled={others.length === 0}
            onPress={openSheet}
          />
        </Card>
      </View>
      <OptionSheet
        {...sheet}
        title={t('addTiebreak')}
        options={others.map(value => ({
          value,
          label: upperFirst(words.tiebreak(value)),
        }))}
        onPick={tiebreak => onChange({tiebreaks: [...chosen, tiebreak]})}
      />
    </>
  );
}
