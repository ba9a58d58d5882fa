import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, color, size = 40, isRound = false }) {
  const { colors } = useTheme();
  const borderRadius = isRound ? size / 2 : RADIUS.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors.tint }]}>
      <Icon name={icon} color={color} size={Math.max(18, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
