import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { QuietButton } from '@/components/ui/quiet-button';
import { Type } from '@/components/ui/type';
import { AccountText } from '@/constants/strings/account';
import { Space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { signOut } from '@/lib/account/sign-out';

/** The ways out, for someone who is signed in but cannot reach Settings. */
export const AccountFooter = () => {
  const account = useAccount();
  const [deleting, setDeleting] = useState(false);
  return (
    <View style={styles.footer}>
      <Type tone="secondary" centred>
        {AccountText.signedInAs} {account?.email}
      </Type>
      <View style={styles.actions}>
        <QuietButton label={AccountText.signOut} onPress={signOut} />
        <QuietButton label={AccountText.deletion.action} onPress={() => setDeleting(true)} />
      </View>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: Space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Space.xl,
  },
});
