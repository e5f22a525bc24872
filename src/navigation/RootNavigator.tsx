import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/account/AboutScreen';
import { AccountLoadingScreen } from '@/screens/account/AccountLoadingScreen';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { DeletionPendingScreen } from '@/screens/account/DeletionPendingScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { NotificationSettingsScreen } from '@/screens/account/NotificationSettingsScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { useAccount } from '@/screens/account/queries';
import { CreateAccountScreen } from '@/screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { BookingDetailScreen } from '@/screens/bookings/BookingDetailScreen';
import { FilteredBookingsScreen } from '@/screens/bookings/FilteredBookingsScreen';
import { CalendarFeedScreen } from '@/screens/calendar/CalendarFeedScreen';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { SessionChangeScreen } from '@/screens/calendar/SessionChangeScreen';
import { ChatThreadScreen } from '@/screens/chats/ChatThreadScreen';
import { SavedRepliesScreen } from '@/screens/chats/SavedRepliesScreen';
import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { SettlementDetailScreen } from '@/screens/earnings/SettlementDetailScreen';
import { AttendanceReviewScreen } from '@/screens/guests/AttendanceReviewScreen';
import { GuestListScreen } from '@/screens/guests/GuestListScreen';
import { OfferingEditorScreen } from '@/screens/offeringEditor/OfferingEditorScreen';
import { OfferingDetailScreen } from '@/screens/offerings/OfferingDetailScreen';
import { SessionScanScreen } from '@/screens/scan/SessionScanScreen';
import { OfferingSessionsScreen } from '@/screens/sessions/OfferingSessionsScreen';
import { SessionEditorScreen } from '@/screens/sessions/SessionEditorScreen';
import { useUserId } from '@/stores/authStore';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
  </Stack.Group>
);

const partnerScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SessionScan" component={SessionScanScreen} />
    <Stack.Screen name="GuestList" component={GuestListScreen} />
    <Stack.Screen name="AttendanceReview" component={AttendanceReviewScreen} />
    <Stack.Screen name="OfferingEditor" component={OfferingEditorScreen} />
    <Stack.Screen name="OfferingDetail" component={OfferingDetailScreen} />
    <Stack.Screen name="OfferingSessions" component={OfferingSessionsScreen} />
    <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="SessionChange" component={SessionChangeScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="FilteredBookings" component={FilteredBookingsScreen} />
    <Stack.Screen name="Earnings" component={EarningsScreen} />
    <Stack.Screen name="SettlementDetail" component={SettlementDetailScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
    <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
  </Stack.Group>
);

/** The account's state decides which screens exist, so nothing navigates after a sign-in or a sign-out. */
function useScreens(): ReactElement {
  const userId = useUserId();
  const { data: account } = useAccount();
  if (!userId) return signedOutScreens;
  if (!account) return <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />;
  if (!account.profile) return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
  if (account.erasureAt) return <Stack.Screen name="DeletionPending" component={DeletionPendingScreen} />;
  return partnerScreens;
}

export function RootNavigator(): ReactElement {
  return <Stack.Navigator screenOptions={{ headerShown: false }}>{useScreens()}</Stack.Navigator>;
}
