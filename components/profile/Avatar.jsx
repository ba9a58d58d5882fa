import { Image, StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const AVATAR_SIZE = 64;
const BADGE_SIZE = 26;

function getInitials(fullName) {
  const firstLetters = fullName.split(/\s+/).map(([firstLetter]) => firstLetter);
  return [firstLetters.shift(), firstLetters.pop()].join('').toUpperCase();
}

export default function Avatar({ fullName, fileUri, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photo.change')}
      onPress={onPress}
      style={[styles.avatar, { backgroundColor: colors.tint }]}
    >
      {fileUri ? (
        <Image testID="profile-photo" source={{ uri: fileUri }} aria-hidden style={styles.avatar} />
      ) : (
        <AppText variant="title" color="primary" allowFontScaling={false}>
          {getInitials(fullName)}
        </AppText>
      )}
      <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.card }]}>
        <Icon name="camera" color="onPrimary" size={13} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: BADGE_SIZE / 2,
  },
});
