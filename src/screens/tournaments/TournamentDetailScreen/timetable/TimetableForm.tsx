import {hasTable} from '@hitoase/contract/competition/formats';
import {waitingMatches} from '@hitoase/contract/liveScores';
import {timetableFields} from '@hitoase/contract/timetable';
import range from 'lodash/range';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {FieldPair} from '../../../../components/form/FieldPair';
import {SelectField} from '../../../../components/form/SelectField';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useMatchDay} from '../../../../store/matchDay';
import {ToggleRow} from '../../components/rows';
import {useBoard} from '../useBoard';

const BREAK_TIMES = range(10, 20).flatMap(hour => [`${hour}:00`, `${hour}:30`]);

export function TimetableForm({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'timetable'});
  const {tournament} = useBoard();
  const {id, startsAt, timetable, matches} = tournament;
  const planned = useMatchDay();
  const fill = useTournamentWrite('fillTimetable');
  const form = useSchemaForm(
    timetableFields,
    {
      ...planned,
      breakAt: null,
      breakMinutes: 60,
      ...timetable,
      startsAt: waitingMatches(matches, Date.now())[0]?.startsAt ?? startsAt,
    },
    fields => fill.attempt({...fields, id}).then(onClose),
  );
  const {control} = form;
  const values = useWatch({control});

  const numberField = (
    name: 'matchMinutes' | 'courts' | 'gapMinutes' | 'breakMinutes',
  ): ReactNode => (
    <TextField
      control={control}
      name={name}
      label={t(name)}
      optional={name === 'gapMinutes'}
      inputMode="numeric"
    />
  );
  const toggle = (name: 'referees' | 'weekly'): ReactNode => (
    <ToggleRow
      title={t(name)}
      caption={t(`${name}Caption`)}
      on={Boolean(values[name])}
      onChange={on => form.setValue(name, on)}
    />
  );

  return (
    <SheetBody
      title={t('title')}
      message={t('message')}
      onClose={onClose}
      actions={<SubmitButton form={form} label={t('action')} />}>
      <DateTimeField control={control} name="startsAt" label={t('startsAt')} />
      <FieldPair>
        {numberField('matchMinutes')}
        {numberField('courts')}
      </FieldPair>
      <FieldPair>
        {numberField('gapMinutes')}
        <SelectField
          control={control}
          name="breakAt"
          label={t('breakAt')}
          options={[
            {value: null, label: t('noBreak')},
            ...BREAK_TIMES.map(value => ({value, label: value})),
          ]}
        />
      </FieldPair>
      {values.breakAt ? numberField('breakMinutes') : null}
      <View>
        {hasTable(tournament, 0) && toggle('referees')}
        {toggle('weekly')}
      </View>
    </SheetBody>
  );
}
