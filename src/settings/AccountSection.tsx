import CreditCard from 'lucide-react-native/icons/credit-card';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteAccountDialog, SignOutDialog } from '../auth';
import { ListPanel, ListRow, SectionLabel, spacing } from '../design';
import { useAppNavigation } from '../navigation';

export function AccountSection() {
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  function openUpgrade() {
    closeDialog();
    navigation.navigate('UpgradeAccount');
  }

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <ListPanel>
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow icon={LifeBuoy} title="Help" onPress={() => navigation.navigate('Help')} />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenDialog('signOut')} />
      </ListPanel>
      <ListPanel style={styles.deletePanel}>
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => setOpenDialog('delete')}
        />
      </ListPanel>

      <SignOutDialog
        isVisible={openDialog === 'signOut'}
        onDismiss={closeDialog}
        onCreateAccount={openUpgrade}
      />
      <DeleteAccountDialog isVisible={openDialog === 'delete'} onDismiss={closeDialog} />
    </>
  );
}

const styles = StyleSheet.create({
  deletePanel: { marginTop: spacing.lg },
});
