import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '@/context/ThemeContext';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { PALETTES } from '@/utils/domain/palettes';

const LIGHT_THEME = { isDark: false, colors: PALETTES.light };
const DARK_THEME = { isDark: true, colors: PALETTES.dark };

export default function ThemeProvider({ children }) {
  const { system } = useServices().device;
  const [themePreference] = useSetting('themePreference');
  const systemColorScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemColorScheme : themePreference) === 'dark';
  const barStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    system.setColorScheme(themePreference);
  }, [system, themePreference]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeContext>
  );
}
