import type { Logger } from 'pino';

import type { AppleGateway } from './accounts/appleGateway';
import type { ServerClock } from './clock';
import type { Database } from './db/database';
import type { MailSender } from './messaging/mail';
import type { SmsSender } from './messaging/sms';
import type { ServerSettings } from './settings';

export interface ServerDependencies {
  database: Database;
  mail: MailSender;
  /** When null, no phone number can be verified. */
  sms: SmsSender | null;
  /** When null, `/auth/apple` answers 503. */
  apple: AppleGateway | null;
  clock: ServerClock;
  logger: Logger;
  settings: ServerSettings;
}
