import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '@/components/TabBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnreadCount } from '@/hooks/useMessages';
import { useNotificationNavigation } from '@/hooks/useNotifications';
import { useTranslation } from '@/hooks/useTranslation';
import ExploreScreen from './explore';
import HomeScreen from './home';
import MessagesScreen from './messages';
import ProfileScreen from './profile';

const Tab = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  useNotificationNavigation(navigation);
  // Announced here, once, because every mounted screen has its own offline bar.
  useAnnouncement(useIsOffline() && t('syncStatus.offlineAnnouncement'));
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="Courses"
        component={HomeScreen}
        options={{ title: t('tabs.courses'), icon: 'school' }}
      />
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={{ title: t('tabs.explore'), icon: 'compass' }}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ title: t('tabs.messages'), icon: 'mail', tabBarBadge: unreadCount }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('tabs.profile'), icon: 'person' }}
      />
    </Tab.Navigator>
  );
}
