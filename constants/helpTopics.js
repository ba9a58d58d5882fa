export const HELP_TOPIC_KEYS = [
  'help.account',
  'help.booking',
  'help.absence',
  'help.calendar',
  'help.offline',
  'help.certificate',
  'help.identity',
];
