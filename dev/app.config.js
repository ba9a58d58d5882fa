import { APP_CONFIG } from '../app.config.js';

const { name, slug, version, scheme } = APP_CONFIG;

export default { name, slug, version, scheme, platforms: ['web'], web: { favicon: '../assets/logo.png' } };
