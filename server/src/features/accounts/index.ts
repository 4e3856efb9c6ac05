import type { Feature } from '../feature';
import { accountRoutes, signInRoutes } from './routes';
import { sweepExpired } from './sweep';

export const accountsFeature: Feature = {
  openRoutes: signInRoutes,
  routes: accountRoutes,
  jobs: [sweepExpired],
};
