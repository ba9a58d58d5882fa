import { StyleSheet } from 'react-native';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, hasTile = false, onPress, style }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      {hasTile ? <IconTile icon={icon} color={color} /> : <Icon name={icon} color={color} size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
