import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { DialogProvider } from '../components/ui/DialogProvider';
import { OverlayHost } from '../components/ui/Overlay';
import { AccountContext, useAuth } from '../context/appContexts';
import { FailureScreen } from '../screens/FailureScreen';
import { SignedInStack, SignedOutStack } from './stacks';

/** Mounted once per sign-in, so no cached query or open dialog outlives its account. */
function StackProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <OverlayHost>
        <DialogProvider>{children}</DialogProvider>
      </OverlayHost>
    </QueryClientProvider>
  );
}

export function AuthGate() {
  const auth = useAuth();
  const authState = useSyncExternalStore(auth.subscribe, auth.getSnapshot);
  const isRestoring = authState.status === 'restoring';

  useEffect(() => {
    if (!isRestoring) void hideSplashScreen();
  }, [isRestoring]);

  switch (authState.status) {
    case 'restoring':
      return null;
    case 'restoreFailed':
      return (
        <FailureScreen
          title="Couldn’t open your sessions"
          message={`They’re still on this phone. ${authState.needsAppUpdate ? 'Update Dinkbook to open them.' : 'Free up some space, then try again.'}`}
          onRetry={() => void auth.restoreAccount()}
        />
      );
    case 'signedOut':
      return (
        <StackProviders>
          <SignedOutStack />
        </StackProviders>
      );
    case 'signedIn':
      return (
        <AccountContext value={authState.account}>
          <StackProviders>
            <SignedInStack />
          </StackProviders>
        </AccountContext>
      );
  }
}
