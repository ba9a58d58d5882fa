import { useServices } from './useServices';
import { useStore } from './useStore';

export function useAuth() {
  const { store, restoreSignIn, signIn, signOut, requestPasswordReset } = useServices().auth;
  return { ...useStore(store), restoreSignIn, signIn, signOut, requestPasswordReset };
}
