export const printing = {
  share: 'Share as a PDF',
  page: 'Page {{page}} of {{pages}}',
  made: 'Made with Sunpatch on {{day}}',
  continued: 'continued',
  passedOn: 'Passed away {{day}}',
};
