import { assessment, calendar, scoreItems, statuses } from './assessments';
import { common, conditions, stages, tabs } from './common';
import { signIn } from './signIn';
import { sync } from './sync';
import { today } from './today';

export const coreStrings = {
  common,
  tabs,
  conditions,
  stages,
  signIn,
  sync,
  today,
  assessment,
  scoreItems,
  statuses,
  calendar,
};
