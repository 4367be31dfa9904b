import { isHttpsUrl, type Court } from '@dinkbook/core';

import { Button } from '../ui/Button';
import { useOpenUrl } from './useOpenUrl';

interface BookButtonProps {
  court: Court;
  isCompact?: boolean;
}

/** Renders nothing for a court without an https booking link. */
export function BookButton({ court: { name, bookingUrl }, isCompact = false }: BookButtonProps) {
  const openUrl = useOpenUrl();
  if (!bookingUrl || !isHttpsUrl(bookingUrl)) return null;
  return (
    <Button
      label="Book"
      aria-label={`Book ${name}`}
      variant="secondary"
      icon={isCompact ? undefined : 'open-outline'}
      isCompact={isCompact}
      onPress={() => openUrl(bookingUrl)}
    />
  );
}
