import type { Court, RecordKind, SessionFields, StatsRange } from '@dinkbook/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type CourtChoice = Pick<SessionFields, 'courtId' | 'courtText'>;

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Stats: undefined;
  Courts: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LogSession: { court?: CourtChoice; partnerIds?: string[] } | undefined;
  EditSession: { sessionId: string };
  SessionDetail: { sessionId: string };
  NewRoundRobin: { court?: CourtChoice; partnerIds?: string[] } | undefined;
  RoundRobinLive: { sessionId: string };
  People: { range: StatsRange; recordKind?: RecordKind };
  Person: { personKey: string };
  CourtDetail: { court: Court };
  SuggestCourt: undefined;
  Profile: undefined;
  Contact: { kind: 'email' | 'phone' };
  Partners: undefined;
  Partner: { partnerId: string };
  HiddenSessions: undefined;
  Sync: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
