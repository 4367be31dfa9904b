import { findPerson, FORMER_PLAYER_NAME } from '@dinkbook/core';

import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { StackHeader } from '../components/ui/Header';
import { ListRow } from '../components/ui/ListRow';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { showToast } from '../components/ui/toast';
import { useAccount } from '../context/appContexts';
import { formatFullDate } from '../format/dates';
import { formatCreatorName, formatSessionTitle } from '../format/sessions';
import { useUser } from '../hooks/useAccountSelector';
import { useAction } from '../hooks/useAction';
import { usePlayHistory } from '../hooks/usePlayHistory';

interface RestoreRowProps {
  title: string;
  subtitle: string;
  onRestore: () => void;
}

function RestoreRow({ onRestore, ...rowProps }: RestoreRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button
          label="Restore"
          aria-label={`Restore ${rowProps.title}`}
          variant="secondary"
          isCompact
          onPress={onRestore}
        />
      }
    />
  );
}

export function HiddenSessionsScreen() {
  const { actions } = useAccount();
  const { hiddenCreatorIds } = useUser();
  const history = usePlayHistory();
  const { hiddenEntries } = history;
  // One action for all rows, so a double tap cannot also restore the row that moves up.
  const restore = useAction(async (restoreItem: () => Promise<void>) => {
    await restoreItem();
    showToast('Back in your history');
  });

  return (
    <Screen header={<StackHeader title="Hidden sessions" />}>
      <ScrollBody>
        {hiddenCreatorIds.length + hiddenEntries.length === 0 && (
          <EmptyState
            icon="eye"
            tone="notice"
            title="Nothing is hidden"
            message="If someone logs a session you don’t want, open it and choose Hide from my history."
          />
        )}
        {hiddenCreatorIds.length > 0 && (
          <Section title="People">
            <CardList>
              {hiddenCreatorIds.map((creatorId) => (
                <RestoreRow
                  key={creatorId}
                  title={findPerson(history, creatorId)?.name ?? FORMER_PLAYER_NAME}
                  subtitle="Everything they log is hidden"
                  onRestore={() => restore.run(() => actions.setCreatorHidden(creatorId, false))}
                />
              ))}
            </CardList>
          </Section>
        )}
        {hiddenEntries.length > 0 && (
          <Section title="Sessions">
            <CardList>
              {hiddenEntries.map(({ session, start, people }) => (
                <RestoreRow
                  key={session.id}
                  title={formatSessionTitle(session)}
                  subtitle={`${formatFullDate(start)}\nLogged by ${formatCreatorName(session, people)}`}
                  onRestore={() =>
                    restore.run(() =>
                      actions.updateViewerSessionState({ sessionId: session.id, hidden: false }),
                    )
                  }
                />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
