import { CodeEntry } from '../components/account/CodeEntry';
import { StackHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useAuth } from '../context/appContexts';
import type { ScreenProps } from '../navigation/routes';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const auth = useAuth();
  const { email } = route.params;
  return (
    <Screen header={<StackHeader title="Sign in" />}>
      <CodeEntry
        contact={{ email }}
        onVerify={(code) => auth.signInWithCode(email, code)}
        onResend={() => auth.requestSignInCode(email)}
      />
    </Screen>
  );
}
