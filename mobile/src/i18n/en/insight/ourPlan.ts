export const ourPlan = {
  title: 'Our plan',
  intro:
    'What you’ve decided for {{name}}, on paper, so that you needn’t explain it on a hard day. Choose what the family or the clinic should see.',
  include: 'What to include',
  phoneNumbers: 'Who to call',
  vet: 'Our vet',
  latestMark: '{{enjoyment}}, as of {{day}}',
  itemCount_one: 'One entry',
  itemCount_other: '{{count}} entries',
  phoneNumbersHint: 'They go at the top of the page',
  unanswered: 'Still to think about',
  checked: 'Done',
  unchecked: 'Not done',
  empty: 'Nothing to print yet',
  emptyBody:
    'Checklist ticks and notes, your vet’s numbers and what matters to {{name}} all gather here.',
  openChecklist: 'Back to the checklist',
  heading: 'Our plan, for the family and the clinic',
  disclaimer:
    'These are our wishes as they stand today, and they may change. This is not a consent form.',
  fileName: 'Our plan for {{name}}',
};
