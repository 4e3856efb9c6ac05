import { assessment, calendar, scoreItems, statuses } from './assessments';
import { common, conditions, stages, tabs } from './common';
import { days } from './days';
import { signIn } from './signIn';
import { sync } from './sync';
import { today } from './today';

export const coreStrings = {
  common,
  days,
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
