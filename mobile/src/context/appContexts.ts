import type { AppAdapters } from '../platform/adapters';
import type { Account, AuthController } from '../services/types';
import { createRequiredContext } from './createRequiredContext';

export const [AdaptersContext, useAdapters] = createRequiredContext<AppAdapters>('AdaptersContext');
export const [AuthContext, useAuth] = createRequiredContext<AuthController>('AuthContext');
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
