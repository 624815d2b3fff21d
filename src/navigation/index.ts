// Only the route types: domains import this module, and RootNavigator imports the screens.
export { useAppNavigation, type RootStackParamList, type ScreenProps } from './routes';
