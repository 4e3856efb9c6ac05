import { Refusal } from '@sunpatch/rules/refusals';
import { KIND_NAMES, rulesOf } from '@sunpatch/rules/sync/kinds';
import { pullRequestSchema } from '@sunpatch/rules/sync/pull';

import { readBody } from '../../http/input';
import type { Feature } from '../feature';
import { pullPage } from './pull';
import { storageOf } from './registry';
import { readDelete, readPut } from './requests';
import { writeRecord } from './write';

export const syncFeature: Feature = {
  routes(app, parts) {
    app.post('/sync', async (c) => {
      const page = await pullPage(
        parts.db,
        c.get('member').id,
        await readBody(c, pullRequestSchema),
      );
      // Every member has a stream, so none means that the account went during this request.
      if (!page) throw Refusal.signedOut();
      return c.json<object>(page);
    });

    for (const kind of KIND_NAMES) {
      const { path, serverWritten } = rulesOf(kind);
      if (serverWritten || storageOf(kind).ownRoutes) continue;
      app.put(path, async (c) => c.json<object>(await writeRecord(parts, await readPut(c, kind))));
      app.delete(path, async (c) => c.json<object>(await writeRecord(parts, readDelete(c, kind))));
    }
  },
};
