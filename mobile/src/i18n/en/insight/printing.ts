export const printing = {
  page: 'Page {{page}} of {{pages}}',
  made: 'Made with Sunpatch on {{day}}',
  continued: 'continued',
};
