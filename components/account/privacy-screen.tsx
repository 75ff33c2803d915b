import { ScrollView, StyleSheet, View } from 'react-native';

import { Rule } from '@/components/ui/rule';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Type } from '@/components/ui/type';
import { PrivacyText } from '@/constants/strings/privacy';
import { Space } from '@/constants/theme';

export const PrivacyScreen = () => (
  <Screen>
    <ScreenHeader title={PrivacyText.title} />
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.section}>
        <Type kind="headline">{PrivacyText.headline}</Type>
        <Type kind="aside" tone="secondary">
          {PrivacyText.summary}
        </Type>
      </View>
      {PrivacyText.sections.map(({ heading, paragraphs }, index) => (
        <View key={heading} style={styles.section}>
          <Rule weight={index === 0 ? 'thick' : 'faint'} />
          <Type kind="title" role="heading" aria-level={2} style={styles.heading}>
            {heading}
          </Type>
          {paragraphs.map((paragraph) => (
            <Type key={paragraph} kind="reading" selectable>
              {paragraph}
            </Type>
          ))}
        </View>
      ))}
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: Space.xl, padding: Space.gutter, paddingTop: Space.sm },
  section: { gap: Space.md },
  heading: { paddingTop: Space.sm },
});
