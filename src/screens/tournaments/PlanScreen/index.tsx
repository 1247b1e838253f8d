import type {Plan} from '@hitoase/contract/competition/rules';
import {entrantsOf, type Tournament} from '@hitoase/contract/tournamentState';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormScreen} from '../../../components/form/FormScreen';
import {useTournamentWrite} from '../../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {WithTournament} from '../components/WithTournament';
import {PlanChoice} from './PlanChoice';
import {RankingRules} from './RankingRules';
import type {RuleProps} from './ruleProps';

// Nothing here is typed, so every value that the controls can give is valid.
const planForm = z.object({plan: z.custom<Plan>()});

function PlanForm({tournament}: {tournament: Tournament}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const edit = useTournamentWrite('edit');
  const {id, format, rules, sport, status} = tournament;
  const beforeDraw = status === 'entry';
  const form = useSchemaForm(
    planForm,
    {plan: {format, rules}},
    async ({plan}) => {
      await edit.attempt({...plan, id});
      const canDraw = beforeDraw && entrantsOf(tournament).length > 1;
      const tab = canDraw ? 'fixtures' : undefined;
      navigation.navigate('TournamentDetail', {id, tab}, {pop: true});
    },
  );
  const {field} = useController({control: form.control, name: 'plan'});
  const props: RuleProps = {
    plan: {...field.value, sport},
    onChange: changes =>
      field.onChange({
        ...field.value,
        rules: {...field.value.rules, ...changes},
      }),
  };

  return beforeDraw ? (
    <FormScreen form={form} title={t('plan.title')} action={t('plan.save')}>
      <PlanChoice
        {...props}
        tournament={tournament}
        onChoose={field.onChange}
      />
    </FormScreen>
  ) : (
    <FormScreen
      form={form}
      title={t('plan.rankingTitle')}
      action={t('actions.save')}>
      <RankingRules {...props} />
    </FormScreen>
  );
}

export function PlanScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  return (
    <WithTournament id={route.params.id} title={t('plan.title')}>
      {tournament => <PlanForm tournament={tournament} />}
    </WithTournament>
  );
}
