import { ScrollView, StyleSheet, View } from 'react-native';

import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';

const { title, body, names } = CommonText.missingSettings;

export const MissingSettingsScreen = () => (
  <Screen>
    <ScrollView contentContainerStyle={styles.content}>
      <Scene drawing={PigeonLost} title={title} body={body}>
        <View style={styles.names}>
          {names.map((name) => (
            <Type key={name} kind="smallStrong" selectable centred>
              {name}
            </Type>
          ))}
        </View>
      </Scene>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  names: {
    alignSelf: 'stretch',
    gap: Space.sm,
    paddingVertical: Space.lg,
    borderTopWidth: Size.thickRule,
    borderBottomWidth: Size.thinRule,
    borderColor: Color.text,
  },
});
