import { RefusedWriteNotice } from '../components/sync/RefusalNotice';
import { useSyncNow } from '../components/sync/useSyncNow';
import { useSyncSummary } from '../components/sync/useSyncSummary';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/Card';
import { StackHeader } from '../components/ui/Header';
import { IconTile } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { useAdapters } from '../context/appContexts';
import { formatClockTime, formatDayInSentence } from '../format/dates';
import { useAccountSelector, useSyncStatus } from '../hooks/useAccountSelector';
import { useNow } from '../hooks/useNow';

function useLastSyncText(): string | undefined {
  const { clock, region } = useAdapters();
  const now = useNow();
  const epochMs = useSyncStatus((status) => status.lastSyncedAtMs);
  if (epochMs === null) return undefined;
  const time = { epochMs, utcOffsetMin: clock.getUtcOffsetMin(epochMs) };
  return `Last synced ${formatDayInSentence(time, now)} at ${formatClockTime(time, region.uses24HourClock)}`;
}

export function SyncScreen() {
  const refusedWrites = useAccountSelector((snapshot) => snapshot.refusedWrites);
  const { icon, tone, text } = useSyncSummary();
  const lastSyncText = useLastSyncText();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <Screen
      header={<StackHeader title="Sync" />}
      footer={<Button label="Sync now" isLoading={isSyncing} onPress={syncNow} />}
    >
      <ScrollBody>
        <CardList>
          <ListRow
            leading={<IconTile name={icon} tone={tone} />}
            title={text}
            subtitle={lastSyncText}
          />
        </CardList>
        {refusedWrites.map((refusedWrite) => (
          <RefusedWriteNotice key={refusedWrite.write.id} refusedWrite={refusedWrite} />
        ))}
        <AppText variant="help" color="muted">
          Whatever you log is saved on this phone first, and goes to your partners by itself as soon
          as you have a signal.
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
