import { isValidEmail, normaliseEmail } from '@/utils/domain/credentials';
import TextField from './TextField';

/** Shows an error for an invalid `value` once `wasSubmitted` is set. */
export default function EmailField({ value, wasSubmitted, ...fieldProps }) {
  const isInvalid = wasSubmitted && !isValidEmail(normaliseEmail(value));
  return (
    <TextField
      label="E-mail"
      icon="mail-outline"
      value={value}
      error={isInvalid ? 'Enter your e-mail address, like name@example.com.' : undefined}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...fieldProps}
    />
  );
}
