import {accountRoutes, codeMinutes} from '@hitoase/contract/accounts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../../components/form/FormScreen';
import {
  MailedCodeField,
  type Resend,
} from '../../../components/form/MailedCodeField';
import {Typography} from '../../../components/Typography';
import {useConfirmEmail} from '../../../hooks/account/useEmailCode';
import {useGoBack} from '../../../hooks/useGoBack';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {popToast} from '../../../utils/toast';
import {AddressCard} from './AddressCard';

interface Props {
  purpose: 'confirm' | 'change';
  email: string;
  resend: Resend;
  onChangeEmail: () => void;
}

/** The last step of confirming an address, and of changing it. */
export function EmailCodeForm({
  purpose,
  email,
  resend,
  onChangeEmail,
}: Props): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const confirm = useConfirmEmail();
  const form = useSchemaForm(
    accountRoutes.confirmEmail.input,
    {email, code: ''},
    async values => {
      await confirm.attempt(values);
      popToast(t(`${purpose}Email.done`));
      goBack();
    },
  );
  const minutes = codeMinutes[purpose];

  return (
    <FormScreen
      form={form}
      title={t(`${purpose}Email.title`)}
      action={t('confirmEmail.action')}>
      <Typography tone="soft">
        {t(`${purpose}Email.sent`, {minutes, hours: minutes / 60})}
      </Typography>
      <AddressCard email={email} onChange={onChangeEmail} />
      <MailedCodeField
        control={form.control}
        name="code"
        resend={resend}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
