import {hasTable} from '@hitoase/contract/competition/formats';
import {ENTRANTS_MAX, type Playoff} from '@hitoase/contract/competition/rules';
import {tournamentFormats} from '@hitoase/contract/events';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {ChipChoice} from '../../../components/ChipChoice';
import {IconButton} from '../../../components/IconButton';
import {SectionHeader} from '../../../components/SectionHeader';
import {usePlanWords} from '../../../hooks/tournaments/useTournamentView';
import {NumberRow, ToggleRow} from '../components/rows';
import type {RuleProps} from './ruleProps';

function Playoffs({plan, onChange}: RuleProps): ReactNode {
  const {t} = useTranslation();
  const words = usePlanWords(plan);
  const {playoffs} = plan.rules;
  const replace = (index: number, ...by: Playoff[]): void =>
    onChange({
      playoffs: playoffs.flatMap((one, at) => (at === index ? by : one)),
    });

  return (
    <>
      <SectionHeader title={t('plan.playoffs')} note={t('plan.playoffsHint')} />
      {playoffs.map((playoff, index) => {
        const name = words.stage(index + 1);
        return (
          <Card rows key={index}>
            <NumberRow
              title={name}
              value={playoff.size}
              min={2}
              max={ENTRANTS_MAX}
              onChange={size => replace(index, {...playoff, size})}
            />
            <View className="flex-row justify-between gap-2 pb-2">
              <ChipChoice
                label={name}
                value={playoff.format}
                options={tournamentFormats.map(value => ({
                  value,
                  label: t(`tournamentFormats.${value}`),
                }))}
                onPick={format => replace(index, {...playoff, format})}
              />
              <IconButton
                icon={Trash}
                variant="plain"
                label={t('plan.remove', {name})}
                onPress={() => replace(index)}
              />
            </View>
          </Card>
        );
      })}
      <ActionButton
        compact
        variant="outline"
        icon={Add}
        label={t('plan.addPlayoff')}
        disabled={playoffs.length >= ENTRANTS_MAX / 2}
        onPress={() =>
          onChange({
            playoffs: [
              ...playoffs,
              playoffs.at(-1) ?? {format: 'knockout', size: 2},
            ],
          })
        }
      />
    </>
  );
}

/** The groups and play-offs of a league, or a knockout's consolation bracket. */
export function StageRules({
  entrants,
  ...props
}: RuleProps & {entrants: number}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'plan'});
  const {plan, onChange} = props;
  const {groups, matchesEach, legs, consolation} = plan.rules;
  const everyone = Math.ceil(entrants / groups) - 1;

  return hasTable(plan, 0) ? (
    <>
      <Card rows>
        <NumberRow
          title={t('groups')}
          value={groups}
          min={1}
          max={ENTRANTS_MAX / 2}
          onChange={value => onChange({groups: value})}
        />
        <NumberRow
          title={t('matchesEach')}
          value={matchesEach ?? everyone}
          text={matchesEach ? undefined : t('everyone')}
          min={1}
          max={matchesEach ? ENTRANTS_MAX : everyone}
          onChange={each =>
            onChange({matchesEach: each < everyone ? each : null})
          }
        />
        <ToggleRow
          title={t('twoLegs')}
          on={legs === 2}
          onChange={on => onChange({legs: on ? 2 : 1})}
        />
      </Card>
      <Playoffs {...props} />
    </>
  ) : (
    <Card rows>
      <ToggleRow
        title={t('consolation')}
        on={consolation}
        onChange={on => onChange({consolation: on})}
      />
    </Card>
  );
}
