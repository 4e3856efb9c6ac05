import { deletionQuerySchema } from '@sunpatch/rules/accounts/ownData';
import { ReadableStream as NodeWebStream } from 'node:stream/web';

import { readQuery } from '../../http/input';
import { assertAllowanceAvailable, spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import type { Feature } from '../feature';
import { deleteAccount } from './deleteAccount';
import { measureDownload, openDownload } from './download';

const DOWNLOADS: Allowance = {
  name: 'download',
  most: 20,
  hours: 1,
  refusal: (wait) => `You’ve downloaded several copies already. You can have another in ${wait}.`,
};

export const ownDataFeature: Feature = {
  routes(app, parts) {
    const { db } = parts;

    app.delete('/me', async (c) => {
      const eraseWords = readQuery(c, deletionQuerySchema).eraseWords === 'true';
      await deleteAccount(parts, { memberId: c.get('member').id, eraseWords });
      return c.body(null, 204);
    });

    // Also the export's preflight: a phone's native downloader discards error response bodies.
    app.get('/me/export/size', async (c) => {
      const { id } = c.get('member');
      await assertAllowanceAvailable(db, DOWNLOADS, id);
      return c.json(await measureDownload(parts, id));
    });

    app.get('/me/export', async (c) => {
      const { id } = c.get('member');
      const zip = await openDownload(parts, id);
      await db.transaction((tx) => spendAllowance(tx, DOWNLOADS, id));
      return c.body(NodeWebStream.from(zip) as ReadableStream, 200, {
        'Content-Type': 'application/zip',
        'Content-Disposition': 'attachment; filename="Sunpatch.zip"',
        // Otherwise nginx spools the whole zip to its own disk.
        'X-Accel-Buffering': 'no',
      });
    });
  },
};
