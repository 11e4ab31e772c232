import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { NewSessionScreen } from '../screens/session/NewSessionScreen';
import { RecorderScreen } from '../screens/voice/RecorderScreen';
import { getDetailRouteKey } from './detailNavigation';
import { DetailRouteScreen } from './DetailRouteScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // In landscape the notch and Android's navigation bar are at the sides.
        cardStyle: { flex: 1, paddingLeft: insets.left, paddingRight: insets.right },
        animation: isMotionReduced ? 'none' : undefined,
        // By default, turning the animation off also turns off swiping back.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Detail" getId={({ params }) => getDetailRouteKey(params.route)}>
        {({ route }) => <DetailRouteScreen route={route.params.route} />}
      </Stack.Screen>
      {/* These hold a draft, a recording or a purchase, so only their Close button leaves them. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="NewSession">
          {({ route }) => <NewSessionScreen {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Recorder">
          {({ route }) => <RecorderScreen {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Paywall">
          {({ route }) => <PaywallScreen {...route.params} />}
        </Stack.Screen>
      </Stack.Group>
    </Stack.Navigator>
  );
}
