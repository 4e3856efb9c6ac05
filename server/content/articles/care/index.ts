import { cancer } from './cancer';
import { comfortableHome } from './comfortableHome';
import { dailyScore } from './dailyScore';
import { dementia } from './dementia';
import { diabetes } from './diabetes';
import { euthanasia } from './euthanasia';
import { heartDisease } from './heartDisease';
import { kidneyDisease } from './kidneyDisease';
import { noticingPain } from './noticingPain';
import { whenToCall } from './whenToCall';
import { wonderingWhen } from './wonderingWhen';
import { yourself } from './yourself';

export const CARE_ARTICLES = [
  whenToCall,
  noticingPain,
  comfortableHome,
  heartDisease,
  kidneyDisease,
  cancer,
  diabetes,
  dementia,
  dailyScore,
  wonderingWhen,
  euthanasia,
  yourself,
];
