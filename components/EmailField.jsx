import { useTranslation } from '@/hooks/useTranslation';
import { isValidEmail, normaliseEmail } from '@/utils/domain/credentials';
import TextField from './TextField';

/** Shows an error for an invalid `value` once `wasSubmitted` is set. */
export default function EmailField({ value, wasSubmitted, ...fieldProps }) {
  const { t } = useTranslation();
  const isInvalid = wasSubmitted && !isValidEmail(normaliseEmail(value));
  return (
    <TextField
      label={t('common.email')}
      icon="mail-outline"
      value={value}
      error={isInvalid ? t('signIn.invalidEmail') : undefined}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...fieldProps}
    />
  );
}
