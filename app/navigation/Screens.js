import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSettings } from '../context/useSettings';
import { AboutScreen } from '../screens/AboutScreen';
import { AddAreaScreen } from '../screens/AddAreaScreen';
import { AlertAreasScreen } from '../screens/AlertAreasScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MessageScreen } from '../screens/MessageScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReplayScreen } from '../screens/ReplayScreen';
import { RoofPitchScreen } from '../screens/RoofPitchScreen';
import { TipsScreen } from '../screens/TipsScreen';
import { WarningScreen } from '../screens/WarningScreen';
import { WarningsScreen } from '../screens/WarningsScreen';
import { KeptScreen, ListLineScreen, ListReviewScreen } from './laterScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function Screens() {
  const { isOnboarded } = useSettings();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Kept" component={KeptScreen} />
          <Stack.Screen name="ListReview" component={ListReviewScreen} />
          <Stack.Screen name="ListLine" component={ListLineScreen} />
          <Stack.Screen
            name="Replay"
            component={ReplayScreen}
            // From iOS 26 a drag to the right goes back from anywhere, the scrubber and the map included.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="RoofPitch" component={RoofPitchScreen} />
          <Stack.Screen name="AlertAreas" component={AlertAreasScreen} />
          <Stack.Screen name="AddArea" component={AddAreaScreen} />
          <Stack.Screen name="Message" component={MessageScreen} />
          <Stack.Screen name="Warnings" component={WarningsScreen} />
          <Stack.Screen name="Warning" component={WarningScreen} />
          <Stack.Screen name="Tips" component={TipsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
