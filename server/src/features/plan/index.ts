import { deviceSchema } from '@sunpatch/rules/plan/devices';

import { prepared } from '../../db/prepared';
import { readBody } from '../../http/input';
import type { Feature } from '../feature';
import { saveDevice } from './saveDevice';
import { checklistItems, resources } from './tables';

const wholeChecklist = prepared((db) =>
  db.select().from(checklistItems).orderBy(checklistItems.order).prepare('whole_checklist'),
);

const everyResource = prepared((db) =>
  db.select().from(resources).orderBy(resources.order).prepare('every_resource'),
);

export const planFeature: Feature = {
  routes(app, { db }) {
    app.get('/checklist', async (c) =>
      c.json({ items: await wholeChecklist(db).execute(), nextCursor: null }),
    );

    app.get('/resources', async (c) =>
      c.json({ items: await everyResource(db).execute(), nextCursor: null }),
    );

    app.post('/devices', async (c) => {
      const device = await readBody(c, deviceSchema);
      await saveDevice(db, {
        ...device,
        userId: c.get('member').id,
        sessionHash: c.get('tokenHash'),
      });
      return c.body(null, 204);
    });
  },
};
