export const composer = { send: 'Send', tooLong: 'This is a little too long to send.' };
