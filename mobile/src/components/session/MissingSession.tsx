import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { Screen, ScrollBody } from '../ui/Screen';

export function MissingSession() {
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title="Session" />}>
      <ScrollBody>
        <EmptyState
          icon="trash"
          tone="neutral"
          title="This session is gone"
          message="It was deleted or hidden."
        >
          <Button label="Go to Home" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
