export { AccountCard } from './AccountCard';
export { AccountSection } from './AccountSection';
export { PreferencesSection } from './PreferencesSection';
export { PreviewFeaturesSection } from './PreviewFeaturesSection';
