import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserIcon from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { useUser } from '../auth';
import { Button, IconTile, ListPanel, ListRow, Panel, spacing, Text } from '../design';
import { useAppNavigation } from '../navigation';
import { UsageMeters } from './UsageMeters';

/** Who is signed in, their plan and today's usage. */
export function AccountCard() {
  const navigation = useAppNavigation();
  const { email, isAnonymous, plan } = useUser();
  const isPremium = plan === 'premium';

  return (
    <View style={styles.container}>
      <Panel style={styles.card}>
        <View style={styles.header}>
          <View style={styles.identity}>
            <IconTile icon={isPremium ? Sparkles : UserIcon} />
            <View style={styles.identityText}>
              <Text variant="rowStrong" numberOfLines={1} ellipsizeMode="middle">
                {email ?? (isAnonymous ? 'Guest' : 'Your account')}
              </Text>
              <Text
                variant={isPremium ? 'secondaryStrong' : 'secondary'}
                color={isPremium ? 'accent' : 'textSubtle'}
              >
                {isPremium ? 'Premium' : 'Free plan'}
              </Text>
            </View>
          </View>
          {!isPremium && (
            <Button
              label="Get more"
              isCompact
              onPress={() => navigation.navigate('Paywall')}
              style={styles.button}
            />
          )}
        </View>
        <UsageMeters />
      </Panel>
      {isAnonymous && (
        <ListPanel>
          <ListRow
            leading={<IconTile icon={ShieldCheck} tone="success" />}
            title="Create account"
            subtitle="Keep your chats on any phone"
            onPress={() => navigation.navigate('UpgradeAccount')}
          />
        </ListPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { gap: spacing.lg },
  // The button moves to a row of its own when it does not fit beside the email.
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  identity: {
    flexDirection: 'row',
    flexGrow: 100,
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.md,
  },
  identityText: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
