import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { Icon } from '../components/Icon';
import { TEXT_STYLES } from '../constants/theme';
import { FunnelScreen } from '../features/funnel/screens/FunnelScreen';
import { LogScreen } from '../features/match-log/screens/LogScreen';
import { MissionHqScreen } from '../features/hq/screens/MissionHqScreen';
import { ProgressScreen } from '../features/progress/screens/ProgressScreen';
import { useColors } from '../hooks/useColors';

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

/** The tab bar appears where the footer button of a closing screen was. */
const GuardedTabBar = tabBarProps => (
  <DoubleTapGuard contentKey={useIsFocused()}>
    <BottomTabBar {...tabBarProps} />
  </DoubleTapGuard>
);

const renderTabBar = tabBarProps => <GuardedTabBar {...tabBarProps} />;

export const HomeTabs = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.mutedText,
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
