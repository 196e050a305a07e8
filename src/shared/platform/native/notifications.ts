import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { AppState } from 'react-native';

import type { Notifications } from '../system';

/** notifee renders titles and bodies as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export function createNotifications(platform: string): Notifications {
  const formatText = platform === 'android' ? escapeHtml : String;
  // notifee requires this handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => undefined);
  let hasPrompted = false;

  // On Android a request can pause the app even if it shows nothing, which releases BACnet
  // commands. Made in the background, it settles only when the app is next opened.
  async function requestAccess(): Promise<boolean> {
    const settings = await notifee.getNotificationSettings();
    if (isAuthorized(settings) || hasPrompted || AppState.currentState !== 'active') {
      return isAuthorized(settings);
    }
    hasPrompted = true;
    return isAuthorized(await notifee.requestPermission());
  }

  return {
    async display({ id, title, body }) {
      if (!(await requestAccess())) {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'notices',
        name: 'Conflicts and assignments',
      });
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        android: { channelId, smallIcon: 'ic_logo', pressAction: { id: 'default' } },
      });
    },
  };
}
