import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QueryParameters, Schemas } from '@/lib/api/types';

export type BookingFilter = Omit<NonNullable<QueryParameters<'get', '/bookings'>>, 'cursor' | 'limit'>;

export type TabParamList = {
  Home: undefined;
  Offerings: { status?: Schemas['OfferingStatus'] } | undefined;
  Scan: undefined;
  Bookings: { tab?: Schemas['BookingTab'] } | undefined;
  Chats: undefined;
};

export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  CreateAccount: { email: string };
  ForgotPassword: { email: string };
  AccountLoading: undefined;
  ProfileSetup: undefined;
  DeletionPending: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  OfferingDetail: { offeringId: string };
  OfferingEditor: { offeringId?: string };

  SessionEditor: { offeringId: string };
  OfferingSessions: { offeringId: string };
  GuestList: { sessionId: string };
  AttendanceReview: { sessionId: string };
  SessionScan: { sessionId: string };
  Calendar: undefined;
  SessionChange: { from?: string };
  CalendarFeed: undefined;

  BookingDetail: { bookingId: string };
  FilteredBookings: { title: string; subtitle?: string; filter: BookingFilter };

  ChatThread: { threadId: string };
  SavedReplies: undefined;

  Earnings: undefined;
  SettlementDetail: { settlementId: string };

  Account: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
