import type {Match} from '@hitoase/contract/matches';
import {moveFields} from '@hitoase/contract/timetable';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {useMoveMatch} from '../../../../hooks/tournaments/useMoveMatch';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useSheet} from '../../../../hooks/useSheet';
import {BoardSheet} from '../components/BoardSheet';
import {useBoard} from '../useBoard';

interface FormProps {
  match: Match;
  onClose: () => void;
}

function MoveForm({match, onClose}: FormProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match.move'});
  const {tournament} = useBoard();
  const move = useMoveMatch(tournament);
  const form = useSchemaForm(
    moveFields,
    {
      id: match.id,
      startsAt: match.startsAt ?? tournament.startsAt,
      court: match.court ?? '',
    },
    fields => move(fields).then(onClose),
  );
  return (
    <SheetBody
      title={t('title')}
      onClose={onClose}
      actions={<SubmitButton form={form} label={t('action')} />}>
      <DateTimeField control={form.control} name="startsAt" label={t('time')} />
      <TextField
        optional
        control={form.control}
        name="court"
        label={t('court')}
        inputMode="numeric"
      />
    </SheetBody>
  );
}

export function MoveButton({match}: {match: Match}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match.move'});
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <ActionButton
        compact
        variant="tonal"
        label={t('title')}
        onPress={openSheet}
      />
      <BoardSheet {...sheet}>
        <MoveForm match={match} onClose={sheet.onClose} />
      </BoardSheet>
    </>
  );
}
