import { codeRequest } from '@electricity-bill/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { requestCode } from '../../api/account';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Field } from '../../components/Field';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { accountStrings } from '../../i18n/account';
import { errorMessage } from '../../i18n/errors';
import { useStrings } from '../../i18n/strings';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ email, onSent }: Props): ReactNode {
  const t = useStrings(accountStrings);
  const { control, handleSubmit, setError, formState } = useSchemaForm(
    codeRequest,
    { email },
  );
  const submit = handleSubmit(async values => {
    try {
      await requestCode(values.email);
      onSent(values.email);
    } catch (error) {
      setError('email', { type: 'server', message: errorMessage(error) });
    }
  });
  return (
    <SectionCard title={t('signIn')}>
      <Field
        control={control}
        name="email"
        keypad="email"
        label={t('email')}
        placeholder={t('emailExample')}
        hint={t('signInHelp')}
        invalidMessage={t('emailInvalid')}
        enterKeyHint="send"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      <Button
        label={t('sendCode')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </SectionCard>
  );
}
