import { useAuth } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useIsDark } from '../../hooks/useTheme';
import type { AppleSignIn } from '../../platform/appleSignIn';

export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const auth = useAuth();
  const signIn = useAction(async () => {
    const credential = await appleSignIn.requestCredential();
    if (credential) await auth.signInWithApple(credential);
  });
  return <appleSignIn.Button isDark={useIsDark()} onPress={signIn.run} />;
}
