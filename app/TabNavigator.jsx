import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '@/components/TabBar';
import HomeScreen from './home';
import ProfileScreen from './profile';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Courses" component={HomeScreen} options={{ icon: 'school' }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ icon: 'person' }} />
    </Tab.Navigator>
  );
}
