import { choice } from '@sunpatch/rules/input/fields';
import { PHOTO_SIZES } from '@sunpatch/rules/life/photos';
import { object } from 'yup';

import { requirePhoto } from '../../access/photos';
import { readId, readQuery } from '../../http/input';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import type { Feature } from '../feature';
import { PHOTO_TYPE, photoPath } from './files';
import { keepPhoto } from './keep';
import { receivePhoto } from './receive';
import { sweepPhotos } from './remove';

const UPLOADS: Allowance = {
  name: 'uploads',
  most: 1_000,
  hours: 1,
  refusal: (wait) => `That is a lot of photos at once. Please try again in ${wait}.`,
};

const sizeSchema = object({ size: choice(PHOTO_SIZES).optional() });

const PHOTO_HEADERS = {
  'Content-Type': PHOTO_TYPE,
  'Cache-Control': 'private, max-age=86400, immutable',
  'X-Content-Type-Options': 'nosniff',
  Vary: 'Authorization',
};

export const photosFeature: Feature = {
  routes(app, parts) {
    app.post('/media', async (c) => {
      const { id: memberId } = c.get('member');
      // Spent before decoding, so that the limit also bounds the work on rejected uploads.
      await parts.db.transaction((tx) => spendAllowance(tx, UPLOADS, memberId));
      const photo = await receivePhoto(c);
      await keepPhoto(parts, memberId, photo);
      return c.json({ key: photo.key }, 201);
    });

    app.get('/media/:key', async (c) => {
      const key = readId(c, 'key');
      const { size } = readQuery(c, sizeSchema);
      await requirePhoto(parts.db, c.get('member').id, key);
      const file = await parts.media.getBytes(photoPath(key, size));
      return c.body(file as Uint8Array<ArrayBuffer>, 200, PHOTO_HEADERS);
    });
  },
  jobs: [sweepPhotos],
};
