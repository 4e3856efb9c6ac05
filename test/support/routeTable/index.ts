import { ACCOUNT_ROUTES } from './accountRoutes';
import { COMMUNITY_ROUTES } from './communityRoutes';
import { MESSAGE_ROUTES } from './messageRoutes';
import { PET_ROUTES } from './petRoutes';
import { RECORD_ROUTES } from './recordRoutes';

/**
 * Every HTTP route and client socket event. `name` is the method and the path pattern, `expected`
 * the outcome for each kind of caller, and `buildRequest` returns a valid `{ path, body }`.
 */
export const ROUTE_TABLE = [
  ...ACCOUNT_ROUTES,
  ...PET_ROUTES,
  ...RECORD_ROUTES,
  ...COMMUNITY_ROUTES,
  ...MESSAGE_ROUTES,
];
