import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { BRAND } from '@/brand';

const prefixes = [`${BRAND.linkScheme}://`];
const PUBLIC_PATHS = { Help: 'help' };

export const SIGNED_OUT_LINKING = {
  prefixes,
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', ForgotPassword: 'forgot-password', ...PUBLIC_PATHS },
  },
};

export const SIGNED_IN_LINKING = {
  prefixes,
  // The system keeps reporting the link that launched the app, which must not open again at a later sign-in.
  getInitialURL() {
    const launchUrl = getLinkingURL();
    clearInitialURL();
    return launchUrl;
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Courses: '', Explore: 'explore', Messages: 'messages', Profile: 'profile' } },
      Course: 'courses/:runId',
      Privacy: 'privacy',
      CatalogueCourse: 'explore/:courseId',
      Wishlist: 'wishlist',
      Message: 'messages/:messageId',
      CourseMessages: 'courses/:runId/messages',
      Evaluation: 'evaluations/:evaluationId',
      Certificates: 'certificates',
      Documents: 'courses/:runId/documents',
      ...PUBLIC_PATHS,
    },
  },
};
