import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { hideToast } from '../components/toasts';
import { SaveProgressScreen } from '../features/account/screens/SaveProgressScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { ChecklistScreen } from '../features/checklist/screens/ChecklistScreen';
import { EffortScreen } from '../features/effort/EffortScreen';
import { DocumentScreen } from '../features/eligibility/screens/DocumentScreen';
import { EligibilityScreen } from '../features/eligibility/screens/EligibilityScreen';
import { LearnScreen } from '../features/guides/LearnScreen';
import { PortalStepsScreen } from '../features/guides/PortalStepsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { ToolsScreen } from '../features/home/screens/ToolsScreen';
import { LanguageScreen } from '../features/language/LanguageScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { PricingScreen } from '../features/pricing/PricingScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { RevenueScreen } from '../features/revenue/RevenueScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { HelpScreen } from '../features/support/screens/HelpScreen';
import { PrivacyScreen } from '../features/support/screens/PrivacyScreen';
import { colors } from '../theme';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

// With Metro's inline requires, `getComponent` leaves a screen's code unread until it is opened.
function TabScreens(): ReactNode {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tabs.Screen name="Checklist" getComponent={() => ChecklistScreen} />
      <Tabs.Screen name="Report" getComponent={() => ReportScreen} />
      <Tabs.Screen name="SaveProgress" getComponent={() => SaveProgressScreen} />
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactNode {
  return (
    <NavigationContainer theme={THEME} onStateChange={hideToast} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        <Stack.Screen name="Eligibility" getComponent={() => EligibilityScreen} />
        <Stack.Screen name="Document" getComponent={() => DocumentScreen} />
        <Stack.Screen name="Revenue" getComponent={() => RevenueScreen} />
        <Stack.Screen name="Pricing" getComponent={() => PricingScreen} />
        <Stack.Screen name="Effort" getComponent={() => EffortScreen} />
        <Stack.Screen name="Learn" getComponent={() => LearnScreen} />
        <Stack.Screen name="PortalSteps" getComponent={() => PortalStepsScreen} />
        <Stack.Screen name="Plans" getComponent={() => PlansScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
