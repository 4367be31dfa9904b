import { listJoinedAliases, type JoinedAlias, type Person } from '@dinkbook/core';
import { useMemo } from 'react';

import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { showToast } from '../ui/toast';

function describeSource({ source: { owner } }: JoinedAlias): string {
  return owner.isViewer ? 'From your partners' : `From ${owner.name}’s sessions`;
}

export function JoinedAliases({ person }: { person: Person }) {
  const history = usePlayHistory();
  const { actions } = useAccount();
  const joinedAliases = useMemo(() => listJoinedAliases(history, person), [history, person]);
  const separate = useAction(async ({ alias, source }: JoinedAlias) => {
    await actions.deletePersonAlias(alias.id);
    showToast(`${source.name} is a separate person again`);
  });
  if (joinedAliases.length === 0) return null;
  return (
    <Section title="Same person as">
      <CardList>
        {joinedAliases.map((joined) => (
          <ListRow
            key={joined.alias.id}
            title={joined.source.name}
            subtitle={describeSource(joined)}
            trailing={
              <Button
                label="Separate"
                aria-label={`Separate ${joined.source.name}. ${describeSource(joined)}`}
                variant="text"
                onPress={() => separate.run(joined)}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
