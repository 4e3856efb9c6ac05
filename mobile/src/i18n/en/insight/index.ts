import { jotting, signs, vetQuestions, whatMatters } from './decisions';
import { keepsake } from './keepsake';
import { ourPlan } from './ourPlan';
import { report } from './report';
import { trends } from './trends';

export const insightStrings = {
  trends,
  report,
  whatMatters,
  signs,
  jotting,
  vetQuestions,
  ourPlan,
  keepsake,
};
