import { toSessionPayload } from '@dinkbook/core';

import { MissingSession } from '../components/session/MissingSession';
import { SessionForm } from '../components/session/SessionForm';
import { applyFormValues, toFormValues } from '../components/session/sessionFormValues';
import { useSessionFormContext } from '../components/session/useSessionFormContext';
import { showToast } from '../components/ui/toast';
import { useAccount } from '../context/appContexts';
import { useSession } from '../hooks/useAccountSelector';
import type { ScreenProps } from '../navigation/routes';

export function EditSessionScreen({ navigation, route }: ScreenProps<'EditSession'>) {
  const { actions } = useAccount();
  const context = useSessionFormContext();
  const session = useSession(route.params.sessionId);
  if (!session) return <MissingSession />;

  return (
    <SessionForm
      title="Edit session"
      sessionId={session.id}
      isRoundRobin={session.kind === 'round_robin'}
      isHealthEligible={session.healthWritten || session.healthOptOut}
      defaultValues={toFormValues(session, context.livePartnerIds)}
      onSave={(values) =>
        actions.saveSession(applyFormValues(toSessionPayload(session), values, context), {
          healthOptOut: !values.savesToHealth,
        })
      }
      onSaved={() => {
        navigation.goBack();
        showToast('Changes saved');
      }}
    />
  );
}
