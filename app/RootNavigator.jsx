import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BRAND } from '@/brand';
import { useTheme } from '@/hooks/useTheme';
import CatalogueCourseScreen from './catalogue-course';
import CertificateScreen from './certificate';
import CertificatesScreen from './certificates';
import CourseScreen from './course';
import CourseMessagesScreen from './course-messages';
import DocumentsScreen from './documents';
import EvaluationScreen from './evaluation';
import ForgotPasswordScreen from './forgot-password';
import HelpScreen from './help';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linking';
import MessageScreen from './message';
import PrivacyScreen from './privacy';
import SignInScreen from './sign-in';
import TabNavigator from './TabNavigator';
import WishlistScreen from './wishlist';

const Stack = createStackNavigator();

const PUBLIC_SCREENS = { Help: HelpScreen };
const SIGNED_OUT_SCREENS = { SignIn: SignInScreen, ForgotPassword: ForgotPasswordScreen, ...PUBLIC_SCREENS };
const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  Privacy: PrivacyScreen,
  CatalogueCourse: CatalogueCourseScreen,
  Wishlist: WishlistScreen,
  Message: MessageScreen,
  CourseMessages: CourseMessagesScreen,
  Evaluation: EvaluationScreen,
  Certificate: CertificateScreen,
  Certificates: CertificatesScreen,
  Documents: DocumentsScreen,
  Course: CourseScreen,
  ...PUBLIC_SCREENS,
};

export default function RootNavigator({ isSignedIn }) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      linking={isSignedIn ? SIGNED_IN_LINKING : SIGNED_OUT_LINKING}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, ...colors } }}
      documentTitle={{ formatter: () => BRAND.appName }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        {Object.entries(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
