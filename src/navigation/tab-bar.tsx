import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import IconCash from '@tabler/icons-react-native/IconCash';
import IconSun from '@tabler/icons-react-native/IconSun';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import type { TabParamList } from './route-types';

const TABS: { name: keyof TabParamList; icon: IconComponent }[] = [
  { name: 'Today', icon: IconSun },
  { name: 'Week', icon: IconCalendarWeek },
  { name: 'Customers', icon: IconUsers },
  { name: 'Reminders', icon: IconBell },
  { name: 'Money', icon: IconCash },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primaryText' : 'secondaryText';

          return (
            <Touchable
              key={name}
              role="tab"
              accessibilityLabel={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={color} />
              <Text
                size="xs"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  row: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
