import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { PaywallScreen } from '../features/billing/screens/PaywallScreen';
import { SubscriptionStatusScreen } from '../features/billing/screens/SubscriptionStatusScreen';
import { CoachScreen } from '../features/coach/screens/CoachScreen';
import { PlanScreen } from '../features/estimate/screens/PlanScreen';
import { QuickEstimateScreen } from '../features/estimate/screens/QuickEstimateScreen';
import { BenchmarkSourcesScreen } from '../features/funnel/screens/BenchmarkSourcesScreen';
import { StageDetailScreen } from '../features/funnel/screens/StageDetailScreen';
import { LegalScreen } from '../features/legal/screens/LegalScreen';
import { BatchUpdateScreen } from '../features/match-log/screens/BatchUpdateScreen';
import { MatchDetailScreen } from '../features/match-log/screens/MatchDetailScreen';
import { MissionHistoryScreen } from '../features/missions/screens/MissionHistoryScreen';
import { MissionLibraryScreen } from '../features/missions/screens/MissionLibraryScreen';
import { ProfileReviewScreen } from '../features/profile-review/screens/ProfileReviewScreen';
import { AppSettingsScreen } from '../features/settings/screens/AppSettingsScreen';
import { SitrepArchiveScreen } from '../features/sitrep/screens/SitrepArchiveScreen';
import { SitrepScreen } from '../features/sitrep/screens/SitrepScreen';
import { useColors } from '../hooks/useColors';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../store/storeHooks';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator();

const buildNavigationTheme = ({ background, border, text, primaryText }) => ({
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background,
    border,
    text,
    card: background,
    primary: primaryText,
  },
});

export const RootStack = () => {
  const colors = useColors();
  const { notifications } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isOnboarded = useSettingsStore(
    state => state.settings.onboardedAt !== null,
  );

  useEffect(
    () =>
      isReady
        ? notifications.onPress(({ screen, params }) =>
            navigationRef.navigate(screen, params),
          )
        : undefined,
    [isReady, notifications, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(colors)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Home' : 'QuickEstimate'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="QuickEstimate" component={QuickEstimateScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="BatchUpdate" component={BatchUpdateScreen} />
        <Stack.Screen name="StageDetail" component={StageDetailScreen} />
        <Stack.Screen
          name="BenchmarkSources"
          component={BenchmarkSourcesScreen}
        />
        <Stack.Screen name="MissionLibrary" component={MissionLibraryScreen} />
        <Stack.Screen name="MissionHistory" component={MissionHistoryScreen} />
        <Stack.Screen name="Sitrep" component={SitrepScreen} />
        <Stack.Screen name="SitrepArchive" component={SitrepArchiveScreen} />
        <Stack.Screen name="Coach" component={CoachScreen} />
        <Stack.Screen name="ProfileReview" component={ProfileReviewScreen} />
        <Stack.Screen name="Settings" component={AppSettingsScreen} />
        <Stack.Screen
          name="Subscription"
          component={SubscriptionStatusScreen}
        />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
