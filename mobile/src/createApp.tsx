import { preventAutoHideAsync as preventSplashAutoHide } from 'expo-splash-screen';

import { AdaptersContext, AuthContext } from './context/appContexts';
import { AppRoot } from './navigation/AppRoot';
import type { AppAdapters } from './platform/adapters';
import { createAuthController } from './services/createAuthController';

export function createApp(adapters: AppAdapters) {
  const auth = createAuthController(adapters);
  void preventSplashAutoHide();
  // Starting here reads the local store in parallel with the fonts.
  void auth.restoreAccount();

  return function App() {
    return (
      <AdaptersContext value={adapters}>
        <AuthContext value={auth}>
          <AppRoot />
        </AuthContext>
      </AdaptersContext>
    );
  };
}
