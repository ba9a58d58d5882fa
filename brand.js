// The provider's branding. The app, the native build configuration, the e-mails and the password page all
// read this module.
export const BRAND = {
  appName: 'Courseday',
  applicationId: 'app.courseday.participant',
  linkScheme: 'courseday',
  light: { primary: '#1F3D8F', onPrimary: '#FFFFFF', tint: '#E9EEFB' },
  dark: { primary: '#8AB4FF', onPrimary: '#0B1730', tint: '#22304D' },
};
