import { firstFewDays } from '../articles/memorial/firstFewDays';
import { keepsakes } from '../articles/memorial/keepsakes';
import type { ChecklistItemContent } from '../types';

export const afterwards: ChecklistItemContent[] = [
  {
    id: 'lean-on',
    text: 'Choose someone to lean on',
    why: 'One person who understands what this animal was to you is enough.',
    articleId: firstFewDays.id,
  },
  {
    id: 'tell-vet',
    text: 'Tell your usual vet',
    why: 'If it happened elsewhere they may not know, and may go on sending reminders.',
  },
  {
    id: 'stop-deliveries',
    text: 'Stop deliveries and bookings',
    why: 'Food, prescriptions, the groomer, the walker. A parcel at the door can hurt.',
  },
  {
    id: 'tell-insurer',
    text: 'Tell your insurer',
    why: 'Payments can stop, and some policies help with final costs. Ask about time limits.',
  },
  {
    id: 'chip-and-licence',
    text: 'Update the microchip registry and any licence',
    why: 'Then no renewal notice will arrive with their name on it.',
  },
  {
    id: 'return-medicines',
    text: 'Take unused medicines back to the clinic',
    why: 'They can be disposed of safely there, away from children and other pets.',
  },
  {
    id: 'their-things',
    text: 'Decide about their things, when you’re ready',
    why: 'The bed can stay where it is for as long as you like.',
    articleId: keepsakes.id,
  },
];
