import { getErrorKey } from '@/utils/errors';
import { useAction } from './useAction';
import { useAuth } from './useAuth';
import { useServices } from './useServices';

/** The server's refusal becomes `refusalKey`; a network, server or storage error becomes a retry toast. */
export function useSignIn() {
  const auth = useAuth();
  const { toasts } = useServices();
  const { runAction, isPending, error } = useAction((credentials, retrySignIn) => {
    toasts.dismissToast(auth.signIn);
    return auth.signIn(credentials).catch((signInError) => {
      if (signInError.status < 500) throw signInError;
      toasts.showError(signInError, retrySignIn, undefined, auth.signIn);
    });
  });

  return {
    signIn: runAction,
    isSigningIn: isPending,
    refusalKey: error ? getErrorKey(error) : auth.signOutCode && 'errors.accessRevoked',
    canSignInAgain: auth.signOutCode === 'invalid_refresh_token',
  };
}
