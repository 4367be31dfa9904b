import { emailSchema } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { AppleSignInButton } from '../components/account/AppleSignInButton';
import { WelcomeHero } from '../components/account/WelcomeHero';
import { Button } from '../components/ui/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../components/ui/FormTextField';
import { HeroScreen } from '../components/ui/HeroScreen';
import { Notice } from '../components/ui/Notice';
import { Wordmark } from '../components/ui/Wordmark';
import { useAdapters, useAuth } from '../context/appContexts';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { ScreenProps } from '../navigation/routes';

const resolver = yupResolver(object({ email: emailSchema.required('Enter your e-mail.') }));

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const auth = useAuth();
  const authState = auth.getSnapshot();
  const { appleSignIn } = useAdapters();
  const form = useForm({ defaultValues: { email: '' }, resolver });
  const submit = useFormSubmit(
    form,
    async ({ email }) => {
      await auth.requestSignInCode(email);
      navigation.navigate('SignInCode', { email });
    },
    'email',
  );

  const footer = (
    <>
      {authState.status === 'signedOut' && authState.wasTokenRejected && (
        <Notice
          isDense
          icon="key"
          title="Please sign in again"
          message="Everything you logged is still on this phone."
        />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        helpText="Use the one your partners know. No password needed."
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit.run}
      />
      <Button label="Send code" isLoading={submit.isPending} onPress={submit.run} />
      {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
    </>
  );

  return <HeroScreen leading={<Wordmark />} hero={<WelcomeHero />} footer={footer} />;
}
