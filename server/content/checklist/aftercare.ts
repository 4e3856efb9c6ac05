import { cremationAndBurial } from '../articles/memorial/cremationAndBurial';
import { diesAtHome } from '../articles/memorial/diesAtHome';
import { keepsakes } from '../articles/memorial/keepsakes';
import type { ChecklistItemContent } from '../types';

export const aftercare: ChecklistItemContent[] = [
  {
    id: 'cremation-or-burial',
    text: 'Choose cremation or burial',
    why: 'If you’re not sure, your clinic can often keep them for a few days while you decide.',
    articleId: cremationAndBurial.id,
  },
  {
    id: 'kind-of-cremation',
    text: 'Decide whether you want ashes back',
    why: 'A private cremation returns theirs alone. In a partitioned one ashes may mix, and a communal one returns none.',
    articleId: cremationAndBurial.id,
  },
  {
    id: 'water-cremation',
    text: 'Ask about water cremation',
    why: 'Some areas offer it. It uses no flame, and you can still have ashes.',
    articleId: cremationAndBurial.id,
  },
  {
    id: 'burial-rules',
    text: 'Check the rules before a burial',
    why: 'Home burial isn’t allowed or safe everywhere. A pet cemetery is another way.',
    articleId: cremationAndBurial.id,
  },
  {
    id: 'who-collects',
    text: 'Ask who collects them, and when',
    why: 'It helps to know where they are, and when any ashes will be ready.',
    articleId: diesAtHome.id,
  },
  {
    id: 'keepsakes',
    text: 'Say what you’d like to keep',
    why: 'A collar, fur or a paw print has to be asked for beforehand.',
    articleId: keepsakes.id,
  },
];
