import type { Feature } from '../feature';
import { commentRoutes } from './commentRoutes';
import { memberRoutes } from './memberRoutes';
import { postRoutes } from './postRoutes';

export const communityFeature: Feature = {
  routes(app, parts) {
    postRoutes(app, parts);
    commentRoutes(app, parts);
    memberRoutes(app, parts);
  },
};
