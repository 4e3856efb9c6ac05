import { jotting, signs, vetQuestions, whatMatters } from './decisions';
import { keepsake } from './keepsake';
import { ourPlan } from './ourPlan';
import { printing } from './printing';
import { report } from './report';
import { noteSearch, trends, weeks } from './trends';

export const insightStrings = {
  trends,
  weeks,
  noteSearch,
  printing,
  report,
  whatMatters,
  signs,
  jotting,
  vetQuestions,
  ourPlan,
  keepsake,
};
