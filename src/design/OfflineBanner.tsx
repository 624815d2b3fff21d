import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

export function OfflineBanner() {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="secondaryStrong">You're offline</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
