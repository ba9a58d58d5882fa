import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({ confirmLabel, onConfirm, ...dialogProps }) {
  function confirmAction() {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      <Button label={confirmLabel} variant="destructive" onPress={confirmAction} />
    </Dialog>
  );
}
