export { AdBanner } from './AdBanner';
