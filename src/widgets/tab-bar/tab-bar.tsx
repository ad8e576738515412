import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { playHaptic } from '@/shared/theme/haptics';
import { SPRING_CONFIG } from '@/shared/theme/motion';
import { SIZES } from '@/shared/theme/tokens';

import { AddButton } from './add-button';
import { TabButton } from './tab-button';

interface TabBarProps extends BottomTabBarProps {
  onAddPress: () => void;
}

const ADD_BUTTON_OVERHANG = 16;
const MINIMUM_BOTTOM_PADDING = 8;

const styles = StyleSheet.create({
  // The container includes the overhang, so the whole add button lies inside its parent's bounds.
  container: {
    marginTop: -ADD_BUTTON_OVERHANG,
    paddingTop: ADD_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  indicator: { position: 'absolute', top: 0, left: 0, alignItems: 'center' },
});

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onAddPress,
}: TabBarProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const tabWidth = (windowWidth - SIZES.addButton) / state.routes.length;
  const middleIndex = state.routes.length / 2;
  const indicatorOffset =
    state.index * tabWidth + (state.index >= middleIndex ? SIZES.addButton : 0);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, SPRING_CONFIG) }],
  }));

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    playHaptic('light');
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={styles.container}>
      <View
        role="tablist"
        className="flex-row border-t border-border bg-background"
        style={{ paddingBottom: Math.max(insets.bottom, MINIMUM_BOTTOM_PADDING) }}
      >
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]}>
          <View className="h-[3px] w-8 rounded-full bg-accent" />
        </Animated.View>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;

          return (
            <Fragment key={route.key}>
              {index === middleIndex && <View className="w-add-button" />}
              <TabButton
                title={options?.title ?? route.name}
                renderIcon={options?.tabBarIcon}
                isSelected={isSelected}
                width={tabWidth}
                onPress={() => selectTab(route, isSelected)}
              />
            </Fragment>
          );
        })}
      </View>
      <AddButton onPress={onAddPress} />
    </View>
  );
}
