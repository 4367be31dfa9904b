import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { useAccountSelector } from '../hooks/useAccountSelector';
import { ContactScreen } from '../screens/ContactScreen';
import { CourtDetailScreen } from '../screens/CourtDetailScreen';
import { EditSessionScreen } from '../screens/EditSessionScreen';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { HiddenSessionsScreen } from '../screens/HiddenSessionsScreen';
import { LogSessionScreen } from '../screens/LogSessionScreen';
import { NewRoundRobinScreen } from '../screens/NewRoundRobinScreen';
import { PartnerScreen } from '../screens/PartnerScreen';
import { PartnersScreen } from '../screens/PartnersScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RoundRobinLiveScreen } from '../screens/RoundRobinLiveScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SuggestCourtScreen } from '../screens/SuggestCourtScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// A native iOS modal would cover the sheets, dialogs and toasts drawn above the navigator.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  const isFirstRun = useAccountSelector(
    ({ user, preferences }) => user.displayName === null || preferences.needsProfileReview,
  );
  if (isFirstRun) {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="NewRoundRobin" component={NewRoundRobinScreen} />
      <Stack.Screen name="RoundRobinLive" component={RoundRobinLiveScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="CourtDetail" component={CourtDetailScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="Partners" component={PartnersScreen} />
      <Stack.Screen name="Partner" component={PartnerScreen} />
      <Stack.Screen name="HiddenSessions" component={HiddenSessionsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="LogSession" component={LogSessionScreen} />
        <Stack.Screen name="EditSession" component={EditSessionScreen} />
        <Stack.Screen name="SuggestCourt" component={SuggestCourtScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
