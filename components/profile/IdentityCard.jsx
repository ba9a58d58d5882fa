import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ConfirmDialog from '@/components/ConfirmDialog';
import Dialog from '@/components/Dialog';
import { SPACING } from '@/constants/theme';
import { useAvatar } from '@/hooks/useAvatar';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import Avatar from './Avatar';

export default function IdentityCard({ participant: { fullName, email, avatarUrl } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileUri, isUpdating, changePhoto, removePhoto } = useAvatar();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [deferredAction, setDeferredAction] = useState(null);
  const closeDialog = () => setIsDialogOpen(false);

  function chooseAction(updatePhoto) {
    closeDialog();
    // iOS cannot present the picker or another dialog until this one has finished closing.
    if (Platform.OS === 'ios') setDeferredAction(() => updatePhoto);
    else updatePhoto();
  }

  function runDeferredAction() {
    setDeferredAction(null);
    deferredAction?.();
  }
  const renderAction = (icon, label, updatePhoto) => (
    <Button
      variant="secondary"
      icon={icon}
      label={label}
      isDisabled={isOffline || isUpdating}
      onPress={() => chooseAction(updatePhoto)}
    />
  );

  return (
    <Card style={styles.card}>
      <Avatar fullName={fullName} fileUri={fileUri} onPress={() => setIsDialogOpen(true)} />
      <View accessible style={styles.identity}>
        <AppText variant="title">{fullName}</AppText>
        <AppText variant="detail" color="textSecondary">
          {email}
        </AppText>
      </View>
      {isUpdating && <ActivityIndicator aria-label={t('photo.saving')} color={colors.primary} />}
      <Dialog
        isVisible={isDialogOpen}
        onDismiss={runDeferredAction}
        title={t('photo.title')}
        onClose={closeDialog}
      >
        {isOffline && <Banner icon="cloud-offline-outline" color="warning" message={t('photo.offline')} />}
        {renderAction('camera-outline', t('photo.take'), () => changePhoto('camera'))}
        {renderAction('images-outline', t('photo.choose'), () => changePhoto('gallery'))}
        {avatarUrl && renderAction('trash-outline', t('photo.remove'), () => setIsConfirmingRemoval(true))}
      </Dialog>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={t('photo.removeTitle')}
        message={t('photo.removeText')}
        confirmLabel={t('photo.confirmRemove')}
        onConfirm={removePhoto}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, marginLeft: SPACING.lg },
});
