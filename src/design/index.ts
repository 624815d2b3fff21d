export { AppErrorBoundary } from './AppErrorBoundary';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button, type ButtonProps } from './Button';
export { Chip } from './Chip';
export { ConfirmDialog, Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { Icon, type IconComponent } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { useIsLargeText } from './largeText';
export { createNavigationTheme } from './libraryThemes';
export { ListRow, OptionRow, SwitchRow } from './ListRow';
export { Logo } from './Logo';
export { useIsReducedMotion } from './motion';
export { createPanelStyle, ListPanel, Panel, SectionLabel } from './Panel';
export { ProgressBar } from './ProgressBar';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { SearchField } from './SearchField';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonGroup } from './Skeleton';
export { Spinner } from './Spinner';
export { Text } from './Text';
export { TextField, type TextFieldProps, type TextFieldRef } from './TextField';
export { createThemedStyles, useTheme } from './theme';
export {
  ColorSchemeProvider,
  ThemeProvider,
  useThemePreference,
  type ThemePreference,
} from './ThemeProvider';
export { ToastProvider, useToast } from './Toast';
export * from './tokens';
export type { Tone } from './tones';
export { Touchable } from './Touchable';
