import { readQuery } from '../../http/input';
import type { Feature } from '../feature';
import { listMatches, matchCursorSchema } from './matches';

export const discoverFeature: Feature = {
  routes(app, { db }) {
    app.get('/discover', async (c) =>
      c.json(await listMatches(db, c.get('member'), readQuery(c, matchCursorSchema).cursor)),
    );
  },
};
