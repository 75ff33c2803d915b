import Constants from 'expo-constants';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AccountSection } from '@/components/account/account-section';
import { InviteSection } from '@/components/family/invite-section';
import { MembersSection } from '@/components/family/members-section';
import { PaperSection } from '@/components/family/paper-section';
import { ReminderSettings } from '@/components/issues/reminder-settings';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TabTitle } from '@/components/ui/tab-title';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { SettingsText } from '@/constants/strings/settings';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useOnline } from '@/hooks/use-online';
import { useRefresh } from '@/hooks/use-refresh';

export const SettingsScreen = () => {
  const { invite } = useFamily().family;
  const refresh = useRefresh();
  const online = useOnline();

  return (
    <Screen inTabs>
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        // Touches in a sheet pass through here, and the first would only put the keyboard away.
        keyboardShouldPersistTaps="handled"
      >
        <TabTitle title={SettingsText.title} />
        <View style={styles.sections}>
          {!online && (
            <Notice
              tone="secondary"
              label={CommonText.offline.label}
              message={SettingsText.offline}
            />
          )}
          {invite && <InviteSection invite={invite} />}
          <PaperSection />
          <MembersSection />
          <ReminderSettings />
          <AccountSection />
          <Type kind="label" tone="secondary" centred style={styles.version}>
            {SettingsText.version(Constants.expoConfig?.version ?? '')}
          </Type>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { paddingHorizontal: Space.gutter },
  version: { paddingVertical: Space.xxl },
});
