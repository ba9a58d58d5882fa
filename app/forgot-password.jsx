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
import { useTranslation } from '@/hooks/useTranslation';
import { isValidEmail, normaliseEmail } from '@/utils/domain/credentials';
import { getErrorKey } from '@/utils/errors';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { runAction: requestReset, isPending, isSuccess, error } = useAction(useAuth().requestPasswordReset);
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const normalisedEmail = normaliseEmail(email);
  useAnnouncement(isSuccess && t('forgotPassword.sentTitle'));

  function submitForm() {
    setWasSubmitted(true);
    if (isValidEmail(normalisedEmail)) requestReset(normalisedEmail);
  }

  return (
    <Screen title={t('forgotPassword.title')}>
      <ScrollContent>
        {isSuccess ? (
          <EmptyState
            icon="mail-open-outline"
            title={t('forgotPassword.sentTitle')}
            description={t('forgotPassword.sentText', { email: normalisedEmail })}
            actionLabel={t('forgotPassword.backToSignIn')}
            onAction={navigation.goBack}
          />
        ) : (
          <>
            <AppText color="textSecondary">{t('forgotPassword.introduction')}</AppText>
            <EmailField
              value={email}
              onChangeText={setEmail}
              wasSubmitted={wasSubmitted}
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            {error && (
              <Banner
                message={t(error.code === 'rate_limited' ? 'forgotPassword.rateLimited' : getErrorKey(error))}
              />
            )}
            <Button label={t('forgotPassword.submit')} isBusy={isPending} onPress={submitForm} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
