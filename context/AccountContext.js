import { createContext } from 'react';

export const AccountContext = createContext(null);
AccountContext.displayName = 'AccountContext';
