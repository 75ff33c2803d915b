import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import { Postmark } from '@/components/drawings/postmark';
import { DraftText, ListText } from '@/constants/strings/articles';
import { Color, Duration, Size, Space } from '@/constants/theme';
import { useArticleNews } from '@/hooks/articles/article-news';
import { useToday } from '@/hooks/family/use-today';
import { useEntrance } from '@/hooks/use-entrance';
import { useOnline } from '@/hooks/use-online';
import { dayLabel } from '@/press/copy/dates';

const SHOWN_MS = 1400;
const WIDTH = 190;

/** Leads to this week's list, where the new article is first, and stamps it. */
export const showSavedArticle = () => {
  useArticleNews.setState({ justSaved: true });
  router.dismissTo('/articles');
};

const lift = () => useArticleNews.setState({ justSaved: false });

const Stamp = () => {
  const online = useOnline();
  const pressed = useEntrance(Duration.long);
  const scale = pressed.interpolate({ inputRange: [0, 1], outputRange: [1.5, 1] });
  // Left to run if the list closes, so that the stamp is not there on the next visit.
  useEffect(() => void setTimeout(lift, SHOWN_MS), []);
  useEffect(() => {
    if (!online) AccessibilityInfo.announceForAccessibility(DraftText.state.queued);
  }, [online]);

  return (
    <View style={styles.stage}>
      <Animated.View
        testID="postmark"
        style={[styles.envelope, { opacity: pressed, transform: [{ rotate: '-7deg' }, { scale }] }]}
      >
        <Postmark
          width={WIDTH}
          label={ListText.postmark[online ? 'online' : 'offline']}
          date={dayLabel(useToday(), { short: true })}
        />
      </Animated.View>
    </View>
  );
};

/** Stamps the list for a moment after an article is saved. Taps pass through it. */
export const PostmarkStamp = () =>
  useArticleNews(({ justSaved }) => justSaved) ? <Stamp /> : null;

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Below the first row, which is the article itself.
    paddingTop: WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  envelope: {
    padding: Space.gutter,
    borderWidth: Size.thickRule,
    borderRadius: Space.xs,
    borderColor: Color.text,
    backgroundColor: Color.sheet,
  },
});
