export const HELP_TOPICS = [
  {
    title: 'How do I get an account?',
    text: 'Your account is created when you enrol, and you get an e-mail with a link for choosing a password. No e-mail? Use “Forgot password?” with the address you enrolled with.',
  },
  {
    title: 'How do I book, move or cancel a course?',
    text: 'Contact your course provider. The change then appears in the app.',
  },
  {
    title: 'I am running late or cannot come',
    text: 'Open the course and tap Contact to call or e-mail your course provider.',
  },
  {
    title: 'Does my calendar follow changes?',
    text: 'Yes. Once you have added a course, its events move when the app hears of a change, and your own notes in them stay.',
  },
  {
    title: 'What works without a connection?',
    text: 'Your courses, recent messages, wishlist, certificates and the documents you have downloaded.',
  },
  {
    title: 'Where is my certificate?',
    text: 'Under Profile, once you have completed the course and the certificate has been issued.',
  },
  {
    title: 'My name or e-mail address is wrong',
    text: 'Ask your course provider to correct it.',
  },
];
