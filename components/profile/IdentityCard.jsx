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
import Avatar from './Avatar';

export default function IdentityCard({ participant: { fullName, email, avatarUrl } }) {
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
      {isUpdating && <ActivityIndicator aria-label="Saving" color={colors.primary} />}
      <Dialog
        isVisible={isDialogOpen}
        onDismiss={runDeferredAction}
        title="Profile photo"
        onClose={closeDialog}
      >
        {isOffline && (
          <Banner icon="cloud-offline-outline" color="warning" message="Go online to change your photo." />
        )}
        {renderAction('camera-outline', 'Take a photo', () => changePhoto('camera'))}
        {renderAction('images-outline', 'Choose from gallery', () => changePhoto('gallery'))}
        {avatarUrl && renderAction('trash-outline', 'Remove photo', () => setIsConfirmingRemoval(true))}
      </Dialog>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title="Remove your photo?"
        message="Your initials will be shown instead."
        confirmLabel="Remove"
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
