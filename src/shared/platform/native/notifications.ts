import notifee, { AuthorizationStatus } from '@notifee/react-native';

import type { Notifications } from '../system';

/** notifee renders titles and bodies as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function createNotifications(platform: string): Notifications {
  const formatText = platform === 'android' ? escapeHtml : String;
  // notifee requires this handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => undefined);
  return {
    async display({ id, title, body }) {
      const { authorizationStatus } = await notifee.requestPermission();
      if (authorizationStatus === AuthorizationStatus.DENIED) {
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
