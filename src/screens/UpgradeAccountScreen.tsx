import { useIsFocused } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';

import { AuthLayout, RegistrationForm, SignOutDialog, useUser } from '../auth';
import { Button, IconTile, useToast } from '../design';
import type { ScreenProps } from '../navigation';

export function UpgradeAccountScreen({ navigation }: ScreenProps<'UpgradeAccount'>) {
  const { isAnonymous } = useUser();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  // Follows the user, not the response, so it also covers an upgrade whose response was lost.
  useEffect(() => {
    if (!isAnonymous && isFocused) {
      showToast('Account created. Your chats are saved.');
      navigation.goBack();
    }
  }, [isAnonymous, isFocused, navigation, showToast]);

  return (
    <AuthLayout
      emblem={<IconTile icon={ShieldCheck} size={56} />}
      title="Keep your chats"
      subtitle="Create an account and everything you've asked as a guest comes with you."
    >
      <RegistrationForm onSignIn={() => setIsSignOutVisible(true)} />
      <Button
        variant="muted"
        label="I already have an account"
        onPress={() => setIsSignOutVisible(true)}
      />
      <SignOutDialog isVisible={isSignOutVisible} onDismiss={() => setIsSignOutVisible(false)} />
    </AuthLayout>
  );
}
