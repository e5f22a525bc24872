import account from './account.json';
import auth from './auth.json';
import bookings from './bookings.json';
import calendar from './calendar.json';
import chats from './chats.json';
import common from './common.json';
import device from './device.json';
import drafts from './drafts.json';
import earnings from './earnings.json';
import editor from './editor.json';
import guests from './guests.json';
import home from './home.json';
import notifications from './notifications.json';
import offerings from './offerings.json';
import scan from './scan.json';
import sessions from './sessions.json';

export const en = {
  account,
  auth,
  bookings,
  calendar,
  chats,
  common,
  device,
  drafts,
  earnings,
  editor,
  guests,
  home,
  notifications,
  offerings,
  scan,
  sessions,
};
