import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '@/components/TabBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnreadCount } from '@/hooks/useMessages';
import { useNotificationNavigation } from '@/hooks/useNotifications';
import ExploreScreen from './explore';
import HomeScreen from './home';
import MessagesScreen from './messages';
import ProfileScreen from './profile';

const Tab = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
  const unreadCount = useUnreadCount();
  useNotificationNavigation(navigation);
  // Announced here, once, because every mounted screen has its own offline bar.
  useAnnouncement(useIsOffline() && 'You are offline.');
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Courses" component={HomeScreen} options={{ icon: 'school' }} />
      <Tab.Screen name="Explore" component={ExploreScreen} options={{ icon: 'compass' }} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ icon: 'mail', tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person' }} />
    </Tab.Navigator>
  );
}
