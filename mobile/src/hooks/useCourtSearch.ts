import type { Court, CourtQuery } from '@dinkbook/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAccount, useAdapters } from '../context/appContexts';
import { NetworkError } from '../services/errors';

const SEARCH_DEBOUNCE_MS = 200;

export const COURTS_QUERY_KEY = 'courts';

export interface CourtSearch {
  status: 'idle' | 'loading' | 'offline' | 'error' | 'ready';
  courts: readonly Court[];
  error: unknown;
  retrySearch: () => void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return text === '' ? '' : debouncedText;
}

/** Searches the directory. It is idle without text or a position. */
export function useCourtSearch({ q = '', ...position }: CourtQuery): CourtSearch {
  const { requests } = useAccount();
  const { connectivity } = useAdapters();
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const text = q.trim();
  const debouncedText = useDebouncedText(text);
  const hasPosition = position.lat !== undefined;
  const query = { ...position, q: debouncedText || undefined };
  const { data, error, refetch } = useQuery({
    queryKey: [COURTS_QUERY_KEY, query],
    queryFn: ({ signal }) => requests.searchCourts(query, signal),
    enabled: isOnline && (debouncedText !== '' || hasPosition),
    placeholderData: keepPreviousData,
  });

  function getStatus(): CourtSearch['status'] {
    if (!isOnline || error instanceof NetworkError) return 'offline';
    if (text === '' && !hasPosition) return 'idle';
    if (error) return 'error';
    return data ? 'ready' : 'loading';
  }

  const status = getStatus();
  const courts = status === 'ready' && data ? data : [];
  return { status, courts, error, retrySearch: () => void refetch() };
}
