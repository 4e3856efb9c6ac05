import { parseInput } from '@sunpatch/rules/input/check';
import { choice, instant } from '@sunpatch/rules/input/fields';
import { MODERATOR_ACTIONS } from '@sunpatch/rules/moderation/queue';
import { newReportSchema } from '@sunpatch/rules/moderation/reports';
import { object } from 'yup';

import { assertModerator } from '../../access/moderators';
import type { RouteContext } from '../../http/context';
import { readBody, readCursorQuery, readId, readQuery } from '../../http/input';
import type { Feature } from '../feature';
import { takeAction, undoAction } from './actions';
import { blockRoutes } from './blockRoutes';
import { fileReport } from './fileReport';
import { listActions } from './history';
import { listReportGroups } from './queue';

const actionSchema = object({ action: choice(MODERATOR_ACTIONS) });
const seenSchema = object({ seenUntil: instant().optional() });

function moderatorId(c: RouteContext): string {
  assertModerator(c.get('member'));
  return c.get('member').id;
}

export const moderationFeature: Feature = {
  routes(app, parts) {
    const { db } = parts;
    blockRoutes(app, parts);

    app.post('/reports', async (c) =>
      c.json(await fileReport(db, c.get('member').id, await readBody(c, newReportSchema)), 201),
    );

    app.get('/moderation/reports', async (c) =>
      c.json(await listReportGroups(db, moderatorId(c), readCursorQuery(c))),
    );

    app.post('/moderation/reports/:id/:action', async (c) =>
      c.json(
        await takeAction(parts, {
          moderatorId: moderatorId(c),
          reportId: readId(c),
          ...parseInput(actionSchema, { action: c.req.param('action') }),
          ...readQuery(c, seenSchema),
        }),
      ),
    );

    app.get('/moderation/actions', async (c) =>
      c.json(await listActions(db, moderatorId(c), readCursorQuery(c))),
    );

    app.post('/moderation/actions/:id/undo', async (c) =>
      c.json(await undoAction(parts, moderatorId(c), readId(c))),
    );
  },
};
