import type { ComponentType } from 'react';

import type { AppleSignIn } from './appleSignIn';
import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CourtMapProps } from './courtMap';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { Health } from './health';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { Notifier } from './notifier';
import type { Region } from './region';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { TokenStore } from './tokenStore';

export interface ServiceAdapters {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  clock: Clock;
  createId: () => string;
  /** Null on a device without Apple Health. */
  health: Health | null;
  notifier?: Notifier;
}

/** The argument of `createApp`. An entry point supplies every device ability. */
export interface AppAdapters extends ServiceAdapters {
  /** Null off iOS. */
  appleSignIn: AppleSignIn | null;
  location: LocationProvider;
  links: Links;
  sharing: Sharing;
  haptics: Haptics;
  region: Region;
  /** Null without a Mapbox token. */
  CourtMap: ComponentType<CourtMapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
