import {TEAM_NAME_MAX} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import type {TeamEntry} from '@hitoase/contract/tournamentState';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {SheetFrame} from '../../../../components/sheets/SheetFrame';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import type {SheetState} from '../../../../hooks/useSheet';

interface Props extends SheetState {
  entry: TeamEntry;
}

function RenameForm({entry, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const rename = useTournamentWrite('renameGuest');
  const form = useSchemaForm(
    tournamentRoutes.renameGuest.input,
    {id: entry.tournamentId, entryId: entry.id, name: entry.teamName},
    fields => rename.attempt(fields).then(onClose),
  );
  return (
    <SheetBody
      title={t('entries.rename')}
      onClose={onClose}
      actions={<SubmitButton form={form} label={t('actions.save')} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('entries.name')}
        max={TEAM_NAME_MAX}
      />
    </SheetBody>
  );
}

export const RenameSheet = (props: Props): ReactNode => (
  <SheetFrame open={props.open} onClose={props.onClose}>
    <RenameForm {...props} />
  </SheetFrame>
);
