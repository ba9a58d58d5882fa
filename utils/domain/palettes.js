import { BRAND } from '../../brand.js';

export const PALETTES = {
  light: {
    ...BRAND.light,
    text: '#101828',
    textSecondary: '#526076',
    background: '#F6F8FC',
    card: '#FFFFFF',
    border: '#E1E7F0',
    controlBorder: '#7D899C',
    success: '#146C3A',
    warning: '#8A4B00',
    error: '#B42318',
  },
  dark: {
    ...BRAND.dark,
    text: '#F3F6FB',
    textSecondary: '#A3B1C6',
    background: '#0D1526',
    card: '#182338',
    border: '#2A3852',
    controlBorder: '#71819C',
    success: '#5FD38D',
    warning: '#F5C05A',
    error: '#FF8F87',
  },
};
