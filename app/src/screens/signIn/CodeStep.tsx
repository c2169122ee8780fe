import { CODE_LIFETIME } from '@electricity-bill/domain/accounts/limits';
import { codeAnswer } from '@electricity-bill/domain/accounts/schemas';
import { MINUTE } from '@electricity-bill/domain/core/time';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestCode, signIn } from '../../api/account';
import { queryClient } from '../../api/cache';
import { servicesQuery } from '../../api/services';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Field } from '../../components/Field';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { accountStrings } from '../../i18n/account';
import { errorMessage } from '../../i18n/errors';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

async function offerFirstService(): Promise<void> {
  await queryClient.prefetchQuery(servicesQuery);
  if (queryClient.getQueryData(servicesQuery.queryKey)?.length === 0)
    openScreen('AddService');
}

export function CodeStep({ email, onChangeEmail }: Props): ReactNode {
  const t = useStrings(accountStrings);
  const { control, handleSubmit, setError, reset, formState } = useSchemaForm(
    codeAnswer,
    { email, code: '' },
  );
  const showError = (error: unknown): void =>
    setError('code', { type: 'server', message: errorMessage(error) });
  const submit = handleSubmit(({ code }) =>
    signIn(email, code).then(offerFirstService, showError),
  );
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => reset(),
    onError: showError,
  });
  return (
    <SectionCard title={t('checkMail')}>
      <Text variant="small" colour="secondary">
        {t('codeSent', { email, minutes: CODE_LIFETIME / MINUTE })}
      </Text>
      <Field
        control={control}
        name="code"
        keypad="code"
        autoFocus
        label={t('code')}
        hint={resend.isSuccess ? t('resent') : undefined}
        invalidMessage={t('codeInvalid')}
        enterKeyHint="go"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      <Button
        label={t('signIn')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <Inline spread gap="none">
        <Button
          variant="plain"
          label={t('resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="plain"
          label={t('changeEmail')}
          onPress={onChangeEmail}
        />
      </Inline>
    </SectionCard>
  );
}
