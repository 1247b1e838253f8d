import {timetableFields, upcomingMatches} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useBoard} from '../useBoard';

const USUAL_MINUTES = 20;

export function TimetableForm({onSaved}: {onSaved: () => void}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'tournament.timetable',
  });
  const {id, startsAt, matchMinutes, matches} = useBoard().tournament;
  const fill = useTournamentWrite('fillTimetable');
  const form = useSchemaForm(
    timetableFields,
    {
      startsAt: upcomingMatches(matches)[0]?.startsAt ?? startsAt,
      matchMinutes: matchMinutes ?? USUAL_MINUTES,
      courts: Math.max(...matches.map(({court}) => court ?? 1)),
    },
    fields => fill.attempt({...fields, id}).then(onSaved),
  );

  return (
    <>
      <DateTimeField
        control={form.control}
        name="startsAt"
        label={t('startsAt')}
      />
      <View className="flex-row gap-3">
        {(['matchMinutes', 'courts'] as const).map(name => (
          <View key={name} className="flex-1">
            <TextField
              control={form.control}
              name={name}
              label={t(name)}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      <OfflineBanner />
      <SubmitButton form={form} label={t('action')} />
    </>
  );
}
