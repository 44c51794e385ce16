import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '../../api/ApiError';
import { type AuthMode, useAuthenticate, useRequestMagicLink } from '../../api/auth';
import { getErrorMessage } from '../../api/errorMessages';
import { credentialsSchemas, emailSchema } from './authSchemas';

type Submission = 'credentials' | 'magicLink';

export function useSignInForm() {
  const { t } = useTranslation('auth');
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; submission: Submission } | null>(null);
  const authentication = useAuthenticate();
  const linkRequest = useRequestMagicLink();
  const form = useForm({
    resolver: zodResolver(credentialsSchemas[mode]),
    defaultValues: { email: '', password: '' },
  });

  function showError(error: unknown, submission: Submission) {
    if (hasErrorCode(error, 'invalid_credentials')) {
      form.setError('password', { message: getErrorMessage(error) });
    } else if (hasErrorCode(error, 'email_taken')) {
      form.setError('email', { message: getErrorMessage(error) });
    } else if (error instanceof ApiError && 'email' in error.fields) {
      form.setError('email', { message: t('validation.email') });
    } else {
      setFailure({ error, submission });
    }
  }

  function clearErrors() {
    form.clearErrors();
    setFailure(null);
  }

  function changeMode(nextMode: AuthMode) {
    clearErrors();
    setMode(nextMode);
  }

  const submitCredentials = form.handleSubmit((credentials) => {
    if (authentication.isPending) {
      return;
    }
    setFailure(null);
    authentication.mutate(
      { mode, ...credentials },
      { onError: (error) => showError(error, 'credentials') },
    );
  });

  async function requestLink() {
    clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = emailSchema.parse(form.getValues('email'));
    linkRequest.mutate(email, {
      onSuccess: () => setSentEmail(email),
      onError: (error) => showError(error, 'magicLink'),
    });
  }

  return {
    form,
    mode,
    changeMode,
    submitCredentials: () => submitCredentials(),
    isAuthenticating: authentication.isPending,
    requestLink,
    isRequestingLink: linkRequest.isPending,
    sentEmail,
    clearSentEmail: () => setSentEmail(null),
    requestError: failure?.error,
    retryRequest: () => (failure?.submission === 'magicLink' ? requestLink() : submitCredentials()),
  };
}
