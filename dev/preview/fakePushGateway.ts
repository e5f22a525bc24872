import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { PushGateway } from '@/services/types';

import { createPreviewPermission } from './permissions';

const DISPLAY_TIME_MS = 6000;
const BANNER_STYLE =
  'position:fixed;z-index:9999;top:8px;left:8px;right:8px;padding:12px 16px;border:0;border-radius:16px;' +
  'background:#26264a;color:#fff;font:14px/1.4 sans-serif;text-align:left;white-space:pre-line';

const handlers = new Set<(data: Schemas['PartnerNotification']) => void>();
let banner: HTMLElement | undefined;

/** Shows the latest notification as a banner in the page; a click on it is the tap. */
export const fakePushGateway: PushGateway = {
  ...createPreviewPermission('notifications'),
  getDeviceToken: async () => ({ token: 'preview-device-token', platform: 'ios' }),
  register: async (token) => void (await callApi('post', '/devices', { body: token })),
  showNotification: async ({ title, body, data }) => {
    const button = Object.assign(document.createElement('button'), {
      textContent: `${title}\n${body}`,
      style: BANNER_STYLE,
    });
    button.dataset.testid = 'preview-notification';
    button.addEventListener('click', () => {
      button.remove();
      handlers.forEach((handler) => handler(data));
    });
    banner?.remove();
    banner = document.body.appendChild(button);
    setTimeout(() => button.remove(), DISPLAY_TIME_MS);
  },
  dismissNotifications: async () => banner?.remove(),
  onNotification: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
