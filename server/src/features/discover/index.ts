import { readQuery } from '../../http/input';
import { readOwnProfile } from '../accounts/members';
import type { Feature } from '../feature';
import { listMatches, matchCursorSchema } from './matches';

export const discoverFeature: Feature = {
  routes(app, { db }) {
    app.get('/discover', async (c) => {
      const { cursor } = readQuery(c, matchCursorSchema);
      const viewer = await readOwnProfile(db, c.get('member').id);
      return c.json(await listMatches(db, viewer, cursor));
    });
  },
};
