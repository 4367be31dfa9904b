import { SIGN_IN_CODE_LENGTH, type Contact } from '@dinkbook/core';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { ApiError, getErrorMessage } from '../../services/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { ScrollBody } from '../ui/Screen';
import { showToast } from '../ui/toast';
import { CodeInput } from './CodeInput';

interface CodeEntryProps {
  contact: Contact;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<void>;
}

export function CodeEntry({ contact, onVerify, onResend }: CodeEntryProps) {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isEmail = 'email' in contact;

  function showError(error: unknown) {
    const errorCode = error instanceof ApiError ? error.code : null;
    if (errorCode === 'code_expired' || errorCode === 'code_invalid') setCode('');
    setErrorMessage(
      errorCode === 'code_expired' ? 'Code expired, send a new one' : getErrorMessage(error),
    );
  }

  const verify = useAction(onVerify, showError);
  const resend = useAction(async () => {
    await onResend();
    setCode('');
    setErrorMessage(null);
    showToast('New code sent');
  }, showError);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verify.run(nextCode);
  }

  return (
    <ScrollBody>
      <EmptyState
        icon={isEmail ? 'mail' : 'chatbubble'}
        title={isEmail ? 'Check your e-mail' : 'Check your texts'}
        message={`We sent a six-digit code to ${isEmail ? contact.email : contact.phone}.`}
      />
      <CodeInput code={code} isInvalid={errorMessage !== null} onChange={changeCode} />
      <ErrorText message={errorMessage} />
      {code.length === SIGN_IN_CODE_LENGTH && (
        <Button
          label="Confirm code"
          isLoading={verify.isPending}
          onPress={() => verify.run(code)}
        />
      )}
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
    </ScrollBody>
  );
}
