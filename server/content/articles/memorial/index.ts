import { anniversaries } from './anniversaries';
import { beforeTheLoss } from './beforeTheLoss';
import { cremationAndBurial } from './cremationAndBurial';
import { diesAtHome } from './diesAtHome';
import { firstFewDays } from './firstFewDays';
import { guilt } from './guilt';
import { keepsakes } from './keepsakes';
import { otherPets } from './otherPets';
import { tellingChildren } from './tellingChildren';
import { writingATribute } from './writingATribute';

export const MEMORIAL_ARTICLES = [
  firstFewDays,
  diesAtHome,
  cremationAndBurial,
  guilt,
  beforeTheLoss,
  tellingChildren,
  otherPets,
  writingATribute,
  keepsakes,
  anniversaries,
];
