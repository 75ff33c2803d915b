import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';

const ICONS = { index: 'home', archive: 'archive', settings: 'settings' } as const;

export const TabBar = ({ state, navigateToTab, insets }: BottomTabBarProps) => (
  <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    <View role="tablist" style={styles.tabs}>
      {state.routes.map(({ key, name }, index) => {
        const route = name as keyof typeof ICONS;
        const current = index === state.index;
        return (
          <Touch
            key={route}
            role="tab"
            aria-selected={current}
            onPress={() => navigateToTab(key)}
            style={styles.tab}
          >
            <Icon name={ICONS[route]} color={current ? Color.text : Color.textSecondary} />
            <Type kind={current ? 'smallStrong' : 'small'} tone={current ? 'text' : 'secondary'}>
              {CommonText.tabs[route]}
            </Type>
          </Touch>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: Size.thinRule,
    borderTopColor: Color.divider,
    backgroundColor: Color.sheet,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: Size.column },
  tab: {
    flex: 1,
    minHeight: Size.row + Space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: Space.xs,
  },
});
