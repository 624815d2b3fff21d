import { View } from 'react-native';

import { ApiError, useApi } from '../api';
import { Button, createThemedStyles, spacing, Text } from '../design';
import { useServices, type IdentityProvider } from '../services';
import { AppleIcon, GoogleIcon } from './providerIcons';
import { useSession } from './SessionProvider';
import type { Authentication } from './useAuthentication';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: AppleIcon },
  google: { label: 'Continue with Google', icon: GoogleIcon },
};

/** Signs in with Apple or Google. For a signed-in guest, it upgrades their account. */
export function IdentityButtons({ authentication }: { authentication: Authentication }) {
  const styles = useStyles();
  const api = useApi();
  const { identity } = useServices();
  const path = useSession().session ? '/auth/upgrade/oauth' : '/auth/oauth';

  async function requestSession(provider: IdentityProvider) {
    const result = await identity.signIn(provider);
    switch (result.status) {
      case 'cancelled':
        return null;
      case 'unavailable':
        throw new ApiError('identity_provider_unavailable');
      case 'authorized':
        return api.post(path, { body: result.credential });
    }
  }

  if (identity.availableProviders.length === 0) {
    return null;
  }
  return (
    <>
      <View aria-hidden style={styles.separator}>
        <View style={styles.line} />
        <Text variant="secondary" color="textSubtle">
          or
        </Text>
        <View style={styles.line} />
      </View>
      {identity.availableProviders.map(provider => (
        <Button
          key={provider}
          variant="secondary"
          {...PROVIDER_BUTTONS[provider]}
          {...authentication.getButtonState(provider)}
          onPress={() => authentication.authenticate(provider, () => requestSession(provider))}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
