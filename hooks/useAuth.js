import { useServices } from './useServices';
import { useStore } from './useStore';

export function useAuth() {
  const { store, signIn, signOut, requestPasswordReset } = useServices().auth;
  return { ...useStore(store), signIn, signOut, requestPasswordReset };
}
