import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BookingsScreen } from '@/screens/bookings/BookingsScreen';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { useDraftQueue } from '@/screens/offeringEditor/upload/useDraftQueue';
import { OfferingsScreen } from '@/screens/offerings/OfferingsScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useDraftQueue();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Offerings" component={OfferingsScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
    </Tab.Navigator>
  );
}
