import {ENTRANTS_MAX} from '@hitoase/contract/competition/rules';
import {
  checkNames,
  NAME_LIST_MAX,
  parseNameList,
  type CheckedName,
} from '@hitoase/contract/nameList';
import {entrantsOf, type Tournament} from '@hitoase/contract/tournamentState';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import partition from 'lodash/partition';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {describeIssue} from '../../../translations/translator';
import {ActionButton} from '../../components/ActionButton';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {SectionHeader} from '../../components/SectionHeader';
import {Tag} from '../../components/Tag';
import {Typography} from '../../components/Typography';
import {useAddGuests} from '../../hooks/tournaments/useEnterTeam';
import {useTournamentWrite} from '../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {WithTournament} from './components/WithTournament';

const PROBLEMS_SHOWN = 10;

const listForm = z.object({
  names: z
    .string()
    .max(NAME_LIST_MAX, {error: `tooLong:${NAME_LIST_MAX}`, abort: true})
    .refine(list => parseNameList(list).length > 0, 'required'),
});

function NameListForm({tournament}: {tournament: Tournament}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, maxTeams} = tournament;
  const add = useAddGuests();
  const edit = useTournamentWrite('edit');
  // Names on their way to the server may come back over the socket first.
  const [sent, setSent] = useState<string[]>([]);
  const entries = tournament.entries.filter(
    ({teamName}) => !sent.includes(teamName),
  );
  const accepted = entrantsOf({entries}).length;

  const check = (list: string): CheckedName[] =>
    checkNames(
      parseNameList(list.slice(0, NAME_LIST_MAX)),
      entries.map(({teamName}) => teamName),
      maxTeams - accepted,
    );
  const problemOf = ({line, name, problem, issue}: CheckedName): string =>
    problem
      ? t(`errors.${problem}`, {line, name, max: maxTeams})
      : issue
        ? t('guests.line', {line, problem: describeIssue(t, issue)})
        : '';

  const form = useSchemaForm(listForm, {names: ''}, async ({names: list}) => {
    const problem = check(list).map(problemOf).find(Boolean);
    if (problem) {
      throw new Error(problem);
    }
    const names = check(list).map(({name}) => name);
    setSent([...sent, ...names]);
    await add.attempt({id, names});
    navigation.navigate('TournamentDetail', {id}, {pop: true});
  });
  const checked = check(useWatch({control: form.control, name: 'names'}));
  const [refused, good] = partition(checked, problemOf);
  const waiting = refused.filter(({problem}) => problem === 'no-place-left');
  const needed = Math.min(maxTeams + waiting.length, ENTRANTS_MAX);

  return (
    <FormScreen
      form={form}
      title={t('entries.add')}
      action={
        good[0] ? t('guests.add', {count: good.length}) : t('entries.add')
      }>
      <TextField
        autoFocus
        multiline
        autoCorrect={false}
        control={form.control}
        name="names"
        label={t('guests.label')}
        hint={t('guests.hint')}
        placeholder={t('guests.example')}
      />
      {refused.slice(0, PROBLEMS_SHOWN).map(name => (
        <Typography key={name.line} role="alert" variant="tag" tone="error">
          {problemOf(name)}
        </Typography>
      ))}
      {needed > maxTeams && (
        <ActionButton
          compact
          needsNetwork
          variant="tonal"
          label={t('guests.raise', {max: needed})}
          pending={edit.pending}
          onPress={() =>
            edit.run({id, maxTeams: needed}, () => form.clearErrors())
          }
        />
      )}
      {good[0] && (
        <View>
          <SectionHeader
            title={t('guests.preview')}
            note={t('entries.acceptedOf', {
              accepted: accepted + good.length,
              maxTeams,
            })}
          />
          <View className="flex-row flex-wrap gap-2">
            {good.map(({line, name}) => (
              <Tag key={line} tone="accent-text" label={name} />
            ))}
          </View>
        </View>
      )}
    </FormScreen>
  );
}

export function AddEntrantsScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  return (
    <WithTournament id={route.params.id} title={t('entries.add')}>
      {tournament => <NameListForm tournament={tournament} />}
    </WithTournament>
  );
}
