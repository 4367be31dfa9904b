import { useState } from 'react';

import { SessionForm } from '../components/session/SessionForm';
import {
  createCasualSession,
  type SessionFormValues,
} from '../components/session/sessionFormValues';
import { findLastSessionTemplate, NO_COURT } from '../components/session/sessionTemplates';
import { useSessionFormContext } from '../components/session/useSessionFormContext';
import { showToast } from '../components/ui/toast';
import { useAccount } from '../context/appContexts';
import { useUser } from '../hooks/useAccountSelector';
import { getPlayHistory } from '../hooks/usePlayHistory';
import type { ScreenProps } from '../navigation/routes';

const DEFAULT_VALUES: SessionFormValues = {
  court: NO_COURT,
  partnerIds: [],
  opponentIds: [],
  durationMin: 60,
  start: null,
  setsWon: null,
  setsLost: null,
  savesToHealth: true,
};

export function LogSessionScreen({ navigation, route }: ScreenProps<'LogSession'>) {
  const { actions, store } = useAccount();
  const creatorId = useUser().id;
  const context = useSessionFormContext();
  // One id for the life of the form, so a repeated Save updates the same session.
  const [sessionId] = useState(context.createId);
  const [template] = useState(() =>
    route.params ? undefined : findLastSessionTemplate(getPlayHistory(store)),
  );

  return (
    <SessionForm
      title="Log session"
      sessionId={sessionId}
      defaultValues={{ ...DEFAULT_VALUES, ...route.params }}
      template={template}
      onSave={(values) =>
        actions.saveSession(createCasualSession({ sessionId, creatorId }, values, context), {
          healthOptOut: !values.savesToHealth,
        })
      }
      onSaved={() => {
        navigation.popTo('Tabs', { screen: 'Home' });
        showToast('Session saved');
      }}
    />
  );
}
