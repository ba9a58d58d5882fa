import { StyleSheet } from 'react-native';
import { useContactTitle } from '@/hooks/useContactTitle';
import { useResource } from '@/hooks/useResource';
import ContactOptions from './ContactOptions';
import Dialog from './Dialog';

/** Offers a call to the provider, or an e-mail with `subject` that is signed with the participant's name. */
export default function ContactDialog({ subject, ...dialogProps }) {
  const { data: fullName = '' } = useResource('participant', (participant) => participant.fullName);
  return (
    <Dialog title={useContactTitle()} {...dialogProps}>
      <ContactOptions
        emailFields={{ subject, body: `\n\n${fullName}` }}
        onOpen={dialogProps.onClose}
        style={styles.options}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { paddingVertical: 0, paddingHorizontal: 0, borderWidth: 0, boxShadow: [] },
});
