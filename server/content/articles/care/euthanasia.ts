import type { ArticleContent } from '../../types';
import { cremationAndBurial } from '../memorial/cremationAndBurial';

export const euthanasia: ArticleContent = {
  id: '48a6f1d3-b72e-4905-8c9b-e15d03a7f6c8',
  title: 'What happens at euthanasia',
  summary: 'Each step in plain words, for when you want to know.',
  relatedId: cremationAndBurial.id,
  body: `
You don’t have to read this today. But many people find that what they had imagined was harder than
what happens. Every vet works a little differently, so ask yours to talk you through it.

## Before

You can often choose between home and the clinic. At a clinic, ask for a quiet time of day. There
is a consent form to sign, and you can usually pay and settle the aftercare first, so that nothing
is left to do afterwards.

Bring their blanket. Sit on the floor if that is where they are happiest.

## Falling asleep

Many vets begin with a sedative, given as a small injection that may sting for a moment. It can
take up to 15 minutes to work. Your pet grows heavy and drowsy, and you can hold them and talk to
them all the while.

The vet may clip a little fur and place a thin tube in a leg. When you are ready, they give the
last medicine. It brings deep unconsciousness first. Then the breathing stops, and then the heart,
usually within a few minutes. The vet will listen to their chest, and tell you when they have died.

## What you may see

- Their eyes will probably stay open.
- There may be a twitch, or one or two deep breaths.
- The bladder or bowel may empty.

> These are reflexes of a body letting go. Your pet is not aware of them.

## Staying, or not

Some people need to be there. Some stay until their pet is asleep, and some say goodbye at the
door, and the staff hold them gently. Your pet had a whole life of you. It doesn’t all rest on
these minutes.

You can cry. You don’t have to be brave for anyone in that room.

## Afterwards

Ask for time alone if you would like it, and for their collar, a paw print or some fur. Have
someone else take you home, and ask nothing more of yourself that day.
`,
};
