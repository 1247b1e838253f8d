import {timetableFields, upcomingMatches} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {FieldPair} from '../../../../components/form/FieldPair';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useMatchDay} from '../../../../store/matchDay';
import {useBoard} from '../useBoard';

export function TimetableForm({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'tournament.timetable',
  });
  const {id, startsAt, matchMinutes, matches} = useBoard().tournament;
  const planned = useMatchDay();
  const fill = useTournamentWrite('fillTimetable');
  const form = useSchemaForm(
    timetableFields,
    {
      startsAt: upcomingMatches(matches)[0]?.startsAt ?? startsAt,
      matchMinutes: matchMinutes ?? planned.matchMinutes,
      courts:
        Math.max(...matches.map(({court}) => court ?? 0)) || planned.courts,
    },
    fields => fill.attempt({...fields, id}).then(onClose),
  );

  return (
    <SheetBody
      title={t('title')}
      message={t('message')}
      onClose={onClose}
      actions={<SubmitButton form={form} label={t('action')} />}>
      <DateTimeField
        control={form.control}
        name="startsAt"
        label={t('startsAt')}
      />
      <FieldPair>
        <TextField
          control={form.control}
          name="matchMinutes"
          label={t('matchMinutes')}
          inputMode="numeric"
        />
        <TextField
          control={form.control}
          name="courts"
          label={t('courts')}
          inputMode="numeric"
        />
      </FieldPair>
    </SheetBody>
  );
}
