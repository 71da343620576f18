import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { TEXT_STYLES } from '../constants/theme';
import { FunnelScreen } from '../features/funnel/screens/FunnelScreen';
import { LogScreen } from '../features/match-log/screens/LogScreen';
import { MissionHqScreen } from '../features/hq/screens/MissionHqScreen';
import { ProgressScreen } from '../features/progress/screens/ProgressScreen';
import { useColors } from '../hooks/useColors';
import { useIsSettled } from '../hooks/useIsSettled';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const buildTabOptions = icon => ({
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      color={focused ? 'primaryText' : 'mutedText'}
    />
  ),
});

export const HomeTabs = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The tabs appear where the footer button of a closing screen was, under a double tap.
  const isSettled = useIsSettled(useIsFocused());
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarItemStyle: !isSettled && styles.blocked,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.small,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="HQ"
        component={MissionHqScreen}
        options={buildTabOptions('flag')}
      />
      <Tabs.Screen
        name="Log"
        component={LogScreen}
        options={buildTabOptions('list')}
      />
      <Tabs.Screen
        name="Funnel"
        component={FunnelScreen}
        options={buildTabOptions('funnel')}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={buildTabOptions('stats-chart')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
