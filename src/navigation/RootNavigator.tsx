import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountLoadingScreen } from '@/screens/account/AccountLoadingScreen';
import { useAccount } from '@/screens/account/queries';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { useUserId } from '@/stores/authStore';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);

const partnerScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={TabNavigator} />
  </Stack.Group>
);

/** The account's state decides which screens exist, so nothing navigates after a sign-in or a sign-out. */
function useScreens(): ReactElement {
  const userId = useUserId();
  const { data: account } = useAccount();
  if (!userId) return signedOutScreens;
  if (!account) return <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />;
  return partnerScreens;
}

export function RootNavigator(): ReactElement {
  return <Stack.Navigator screenOptions={{ headerShown: false }}>{useScreens()}</Stack.Navigator>;
}
