import { useAuth } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useIsDark } from '../../hooks/useTheme';
import type { AppleSignIn } from '../../platform/appleSignIn';
import { Button } from '../ui/Button';

export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const auth = useAuth();
  const isDark = useIsDark();
  const signIn = useAction(async () => {
    const credential = await appleSignIn.requestCredential();
    if (credential) await auth.signInWithApple(credential);
  });
  if (signIn.isPending)
    return (
      <Button label="Signing in with Apple" variant="secondary" isLoading onPress={signIn.run} />
    );
  return <appleSignIn.Button isDark={isDark} onPress={signIn.run} />;
}
