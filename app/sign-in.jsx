import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '@/assets/logo.png';
import { BRAND } from '@/brand';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmailField from '@/components/EmailField';
import PasswordField from '@/components/PasswordField';
import ScreenFrame from '@/components/ScreenFrame';
import ScrollContent from '@/components/ScrollContent';
import TextButton from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useOpenPrivacyPolicy } from '@/hooks/useOpenPrivacyPolicy';
import { useProvider } from '@/hooks/useProvider';
import { useSignIn } from '@/hooks/useSignIn';
import { useTranslation } from '@/hooks/useTranslation';
import { isValidEmail, normaliseEmail } from '@/utils/domain/credentials';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { signIn, isSigningIn, refusalKey, canSignInAgain } = useSignIn();
  const { provider } = useProvider();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const passwordInputRef = useRef(null);
  const submitFormRef = useRef(null);

  function submitForm() {
    setWasSubmitted(true);
    const credentials = { email: normaliseEmail(email), password };
    if (isValidEmail(credentials.email) && password) signIn(credentials, () => submitFormRef.current());
  }

  // The toast's Retry must submit what the fields hold by then.
  useEffect(() => {
    submitFormRef.current = submitForm;
  });

  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.form}>
          <View style={styles.header}>
            <Image source={logo} aria-hidden style={styles.logo} />
            <AppText role="heading" variant="display">
              {BRAND.appName}
            </AppText>
            <AppText color="textSecondary" style={styles.centredText}>
              {provider ? t('signIn.providerTagline', { provider: provider.name }) : t('signIn.tagline')}
            </AppText>
          </View>
          <EmailField
            value={email}
            onChangeText={setEmail}
            wasSubmitted={wasSubmitted}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInputRef.current.focus()}
          />
          <PasswordField
            ref={passwordInputRef}
            value={password}
            onChangeText={setPassword}
            error={wasSubmitted && !password ? t('signIn.missingPassword') : undefined}
            onSubmitEditing={submitForm}
          />
          {refusalKey && <Banner message={t(refusalKey)} />}
          {canSignInAgain && (
            <AppText variant="detail" color="textSecondary">
              {t('signIn.signInAgain')}
            </AppText>
          )}
          <Button label={t('signIn.submit')} isBusy={isSigningIn} onPress={submitForm} />
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        </View>
        <View>
          <AppText variant="detail" color="textSecondary" style={styles.centredText}>
            {t('signIn.accountNote')}
          </AppText>
          <View style={styles.links}>
            <TextButton label={t('signIn.needHelp')} onPress={() => navigation.navigate('Help')} />
            <TextButton role="link" label={t('privacy.policy')} onPress={openPrivacyPolicy} />
          </View>
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  header: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  logo: { width: 72, height: 72 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
  centredText: { textAlign: 'center' },
});
