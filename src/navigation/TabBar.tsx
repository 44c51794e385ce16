import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconComponent } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { getTabAccessibilityProps, type TabState } from '../components/tabAccessibility';
import { TabBarScrim } from '../components/TabBarScrim';
import { Text } from '../components/Text';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { useToastClearance } from '../hooks/useToastClearance';
import { createStyles, spacing, timings } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Explore: Compass,
  Adventures: Route,
  Search,
  Profile: User,
};

const MAX_BAR_WIDTH = 322;
const BAR_PADDING = 6;
const PILL_WIDTH = 136;

interface TabProps extends TabState {
  name: keyof TabParamList;
  width: number;
  onPress(): void;
}

function Tab({ name, index, tabCount, isSelected, width, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, timings.slow) }));
  return (
    <Animated.View style={widthStyle}>
      <PressableScale
        {...getTabAccessibilityProps({ index, tabCount, isSelected })}
        aria-label={t(`tabs.${name}`)}
        onPress={onPress}
        style={styles.tab}
      >
        <Icon icon={TAB_ICONS[name]} size={22} color={isSelected ? 'onPrimary' : 'textSecondary'} />
        {isSelected && (
          <Text
            variant="label"
            color="onPrimary"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`tabs.${name}`)}
          </Text>
        )}
      </PressableScale>
    </Animated.View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const handleLayout = useToastClearance(bottom);
  const barWidth = Math.min(useWindowDimensions().width - 2 * spacing.md, MAX_BAR_WIDTH);
  const iconTabWidth = (barWidth - 2 * BAR_PADDING - PILL_WIDTH) / (state.routes.length - 1);
  const pillOffset = state.index * iconTabWidth;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, timings.slow) }],
  }));

  function selectTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      {/* The map stays visible to the bottom edge. */}
      {state.routes[state.index]?.name !== 'Explore' && <TabBarScrim color="background" />}
      <View
        role="tablist"
        onLayout={handleLayout}
        style={[styles.bar, { bottom, width: barWidth }]}
      >
        <Animated.View style={[styles.pill, slideStyle]} />
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParamList}
            index={index}
            tabCount={state.routes.length}
            isSelected={index === state.index}
            width={index === state.index ? PILL_WIDTH : iconTabWidth}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  bar: {
    position: 'absolute',
    height: sizes.tabBar,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  pill: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    width: PILL_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
