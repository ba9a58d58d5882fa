import { createContext } from 'react';

export const ServicesContext = createContext(null);
ServicesContext.displayName = 'ServicesContext';
