import { buildAppConfig } from '../app.config.js';

const { name, slug, version, scheme } = buildAppConfig();

export default { name, slug, version, scheme, platforms: ['web'], web: { favicon: '../assets/logo.png' } };
