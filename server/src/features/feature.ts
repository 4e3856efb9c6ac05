import type { Routes } from '../http/context';
import type { ServerParts } from '../parts';

export type RecurringJob = {
  name: string;
  cron: string;
  run: (parts: ServerParts) => Promise<void>;
};

export type Feature = {
  /** Routes that need no sign-in. */
  openRoutes?: (app: Routes, parts: ServerParts) => void;
  routes?: (app: Routes, parts: ServerParts) => void;
  jobs?: RecurringJob[];
};
