import type { ArticleContent } from '../../types';
import { yourself } from './yourself';

export const comfortableHome: ArticleContent = {
  id: 'e6047b3d-95f1-4a8c-b2d9-1c58a7e3f460',
  title: 'A comfortable home, and arthritis',
  summary: 'Small changes that give a stiff old body its day back.',
  relatedId: yourself.id,
  body: `
Follow your pet through one ordinary day, from bed to bowl to door and back. Notice each place where
they slip, hesitate or have to gather themselves. Those are the places to change, and most of the
changes cost very little.

## Floors and steps

- **Lay a path of mats.** A smooth floor is like ice to weak legs. Old yoga mats work well.
- **Keep nails short,** and trim the fur between the pads.
- **Offer a ramp or a low step** to the car, the sofa or the windowsill. Introduce it slowly.
- **Close off steep stairs** when you aren’t there to help.

## Rest

A good bed is thick enough that hips don’t reach the floor, firm enough to get out of, and low
enough to walk into. Put it out of draughts and near you. If they can no longer follow you from
room to room, a second bed saves them having to choose between comfort and company.

Be careful with heat pads and hot water bottles. A pet who can’t easily move away can be burned.

## Food, water and the toilet

Keep water close to each place they sleep. Give a cat a wide litter tray with one low side, on
every floor of the house. Take a dog out more often, and leave a light on at night.

Accidents are not naughtiness. Washable pads help, and so does cleaning and drying the skin soon
afterwards.

## Keeping moving

Stiff joints do best with a little, often. Several short walks are kinder than one long one, and a
slow sniff to the corner still counts. If they are stiffer the next morning, it was too much.

> Arthritis hurts, and mats alone won’t stop that. Ask your vet about pain relief, and about
> weight. If legs suddenly give way or won’t move, call at once.

Change one or two things at a time, and watch what they make of it. They will soon show you which
ones they like.
`,
};
