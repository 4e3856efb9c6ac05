import type { ArticleContent } from '../../types';

export const yourself: ArticleContent = {
  id: 'a3f70c2b-19e8-46d4-b5a1-4d8e2c96b07e',
  title: 'Looking after yourself',
  summary: 'Caring is work, even when it is done for love.',
  body: `
You sleep with one ear open. You plan the day around tablets, and hurry back from the shops. You
have washed the same blanket three times this week. If you were doing all this for a person, someone
would call you a carer and ask how you were.

Research has found more stress and low mood among people nursing a sick pet than among those whose
pets are well. If you are worn out, it is because this is wearing.

## Feelings people don’t mention

Irritation. Dread about money. Wishing, for a moment, that it were over, and then feeling ashamed.
These are very common, and they sit alongside love without cancelling it. Wanting the hard part to
end is not the same as wanting to lose them.

## Making the load lighter

- **Tell your vet what you can’t keep up.** Ask which parts matter most. A medicine may come in an
  easier form, or at an easier hour.
- **Ask for one definite thing.** People who say “let me know” often mean it. Try “Could you sit
  with her on Thursday morning?”
- **Write the routine down,** so that someone else can follow it.
- **Mind your back.** A sling or a ramp helps both of you.
- **Keep your own appointments,** and take your own medicines.

## Ten minutes off duty

Once a day, be with your pet without checking anything. No counting, no coaxing. Just sit the way
you used to, before you became the nurse. They probably miss that too.

And go out sometimes. Resting is part of how you keep going.

> If you can’t sleep or eat, or the days have begun to feel hopeless, please tell your own doctor. If
> you have thoughts of harming yourself, talk to someone now. **Get help now** lists lines that
> answer day and night.

Pet loss lines take calls before a death as well as after. You needn’t wait until things are worse.
`,
};
