import { lt, not } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import { allowanceUses } from '../allowances/tables';
import type { RecurringJob } from '../feature';
import { SESSION_IS_LIVE } from './sessions';
import { emailedCodes, sessions } from './tables';

export const sweepExpired: RecurringJob = {
  name: 'sweep-expired',
  cron: '17 * * * *',
  async run({ db }) {
    await db.delete(emailedCodes).where(lt(emailedCodes.expiresAt, NOW));
    await db.delete(allowanceUses).where(lt(allowanceUses.expiresAt, NOW));
    await db.delete(sessions).where(not(SESSION_IS_LIVE));
  },
};
