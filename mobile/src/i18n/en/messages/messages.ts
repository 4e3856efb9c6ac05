export const composer = { send: 'Send', tooLong: 'This is a little too long to send.' };

export const messages = {
  noneTitle: 'No messages yet',
  noneBody: 'It can help to talk with someone who is going through the same thing.',
  findSomeone: 'Find someone to talk to',
  reconnecting: 'Reconnecting. Write now, and send in a moment.',
  offline: 'You’re offline. Write now, and send later.',
  unread: '{{count}} unread',
  fromYou: 'You: {{text}}',
  draft: 'Draft: {{text}}',
  blockedPreview: 'You blocked this member',

  conversation: 'Conversation',
  closedTitle: 'This conversation can’t be opened',
  menu: 'Conversation options',
  viewProfile: 'View profile',
  reportHint: 'To report an earlier message, tap it.',
  messageFrom: 'Message from {{name}}',
  spokenMessage: '{{name}}: {{text}}',
  optionsHint: 'Opens Report and Block',
  startTitle: 'Write to {{name}}',
  startBody:
    'A simple hello is enough. This stays between the two of you, unless one of you reports a message.',
  field: 'Message',
  placeholder: 'Write a message',
  delivery: {
    received: '{{time}}',
    sending: 'Sending',
    sent: 'Sent · {{time}}',
    read: 'Read · {{time}}',
  },
  newest: 'Go to the newest message',
  youBlocked: 'You blocked {{name}}, so neither of you can write here.',
  accountGone: 'This member has deleted their account. You can still read what was written.',

  notice: 'New message from {{name}}',
  open: 'Open',
  notices: 'New message notices',
  noticesDetail: 'A quiet note while you’re elsewhere in the app',
  emails: 'Email me about unread messages',
  emailsDetail: 'One email after a quarter of an hour, without the message itself',
};
