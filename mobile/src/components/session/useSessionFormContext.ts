import { useAdapters } from '../../context/appContexts';
import { usePartners } from '../../hooks/useAccountSelector';
import type { SessionFormContext } from './sessionFormValues';

export function useSessionFormContext(): SessionFormContext {
  const { clock, createId } = useAdapters();
  return { clock, createId, livePartnerIds: new Set(usePartners().map((partner) => partner.id)) };
}
