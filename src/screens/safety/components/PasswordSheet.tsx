import {leavingRoutes} from '@hitoase/contract/leaving';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {PasswordField} from '../../../components/form/PasswordField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {Sheet} from '../../../components/sheets/Sheet';
import {useDeleteAccount} from '../../../hooks/safety/useDeleteAccount';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {SheetState} from '../../../hooks/useSheet';
import {popToast} from '../../../utils/toast';

/** The last step of deleting the account. */
export function PasswordSheet(sheet: SheetState): ReactNode {
  const {t} = useTranslation();
  const deleteAccount = useDeleteAccount();
  const form = useSchemaForm(
    leavingRoutes.deleteAccount.input,
    {password: ''},
    async values => {
      await deleteAccount(values);
      popToast(t('leaving.done'));
    },
  );
  return (
    <Sheet
      {...sheet}
      title={t('leaving.question')}
      message={t('leaving.password')}
      actions={
        <>
          <SubmitButton destructive form={form} label={t('leaving.action')} />
          <ActionButton
            variant="outline"
            label={t('leaving.stay')}
            onPress={sheet.onClose}
          />
        </>
      }>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
      />
    </Sheet>
  );
}
