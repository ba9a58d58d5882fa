import { useContext } from 'react';

export function useRequiredContext(context) {
  const value = useContext(context);
  if (value === null) throw new Error(`${context.displayName} has no provider above this component`);
  return value;
}
