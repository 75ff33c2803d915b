import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { LeaveSheet } from '@/components/family/leave-sheet';
import { RenameRow } from '@/components/family/rename-row';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { AccountText, WelcomeText } from '@/constants/strings/account';
import { LeavingText } from '@/constants/strings/family';
import { PrivacyText } from '@/constants/strings/privacy';
import { SettingsText } from '@/constants/strings/settings';
import { Space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/use-account';
import { refreshFamily, useFamily } from '@/hooks/family/use-family';
import { signOut } from '@/lib/account/sign-out';
import { renameSelf } from '@/lib/family/edits';
import { consequenceOfLeaving } from '@/lib/family/leaving';

type Farewell = 'leave' | 'delete';

export const AccountSection = () => {
  const { family, me } = useFamily();
  const account = useAccount();
  const [sheet, setSheet] = useState<Farewell | null>(null);
  const close = () => setSheet(null);

  const warnOf = (farewell: Farewell) => {
    // The warning depends on who else is in the family at this moment.
    void refreshFamily();
    setSheet(farewell);
  };

  return (
    <Section title={SettingsText.you}>
      <RenameRow
        kind="displayName"
        name={me.displayName}
        save={(name) => renameSelf(me.id, name)}
      />
      <Row label={WelcomeText.email} detail={account?.email} />
      <Row label={PrivacyText.title} onPress={() => router.navigate('/privacy')} />
      <Row label={LeavingText.action} tone="error" onPress={() => warnOf('leave')} />
      <Row label={AccountText.deletion.action} tone="error" onPress={() => warnOf('delete')} />
      <Button look="outline" label={AccountText.signOut} onPress={signOut} style={styles.signOut} />
      {sheet === 'leave' && <LeaveSheet onClose={close} />}
      {sheet === 'delete' && (
        <DeleteAccountSheet consequence={consequenceOfLeaving(family, me)} onClose={close} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  signOut: { marginTop: Space.xxl },
});
