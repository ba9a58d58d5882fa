import { useState } from 'react';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmailField from '@/components/EmailField';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAuth } from '@/hooks/useAuth';
import { isValidEmail, normaliseEmail } from '@/utils/domain/credentials';
import { describeError } from '@/utils/errors';

const SUCCESS_TITLE = 'Check your e-mail';
const RATE_LIMIT_MESSAGE =
  'No new link was sent, because too many have been requested. Use the latest one, or try again in an hour.';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { runAction: requestReset, isPending, isSuccess, error } = useAction(useAuth().requestPasswordReset);
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const normalisedEmail = normaliseEmail(email);
  useAnnouncement(isSuccess && SUCCESS_TITLE);

  function submitForm() {
    setWasSubmitted(true);
    if (isValidEmail(normalisedEmail)) requestReset(normalisedEmail);
  }

  return (
    <Screen title="Forgot password">
      <ScrollContent>
        {isSuccess ? (
          <EmptyState
            icon="mail-open-outline"
            title={SUCCESS_TITLE}
            description={`If ${normalisedEmail} has an account, a link is on its way. It is valid for 1 hour.`}
            actionLabel="Back to sign-in"
            onAction={navigation.goBack}
          />
        ) : (
          <>
            <AppText color="textSecondary">
              Enter the address you enrolled with, and we will send you a link for choosing a password.
            </AppText>
            <EmailField
              value={email}
              onChangeText={setEmail}
              wasSubmitted={wasSubmitted}
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            {error && (
              <Banner message={error.code === 'rate_limited' ? RATE_LIMIT_MESSAGE : describeError(error)} />
            )}
            <Button label="Send link" isBusy={isPending} onPress={submitForm} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
