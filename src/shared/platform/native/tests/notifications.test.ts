import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { AppState } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
}));

const NOTIFICATION = { id: '1', title: 'Assigned to you', body: 'SA-T <b> & RA-T' };

function mockPermission(status: AuthorizationStatus, promptResult = status): void {
  const createSettings = (authorizationStatus: AuthorizationStatus) =>
    ({ authorizationStatus }) as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(createSettings(status));
  jest.mocked(notifee.requestPermission).mockResolvedValue(createSettings(promptResult));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  mockPermission(AuthorizationStatus.AUTHORIZED);
});

it('shows the notification that made the user allow them', async () => {
  mockPermission(AuthorizationStatus.DENIED, AuthorizationStatus.AUTHORIZED);

  await createNotifications('android').display(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalled();
});

it('does not request a permission that it has', async () => {
  await createNotifications('android').display(NOTIFICATION);

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('does not request permission in the background', async () => {
  mockPermission(AuthorizationStatus.DENIED);
  AppState.currentState = 'background';

  await createNotifications('android').display(NOTIFICATION);

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('does not request permission again after a denial', async () => {
  mockPermission(AuthorizationStatus.DENIED);
  const notifications = createNotifications('android');

  await notifications.display(NOTIFICATION);
  await notifications.display(NOTIFICATION);

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows nothing when the user has denied notifications', async () => {
  mockPermission(AuthorizationStatus.DENIED);

  await createNotifications('ios').display(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it.each([
  ['android', 'SA-T &lt;b> &amp; RA-T'],
  ['ios', 'SA-T <b> & RA-T'],
])("shows users' text as text on %s", async (platform, body) => {
  await createNotifications(platform).display(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

it('gives Android a channel, a monochrome icon and a press action that opens the app', async () => {
  await createNotifications('android').display(NOTIFICATION);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toEqual({
    channelId: 'notices',
    smallIcon: 'ic_logo',
    pressAction: { id: 'default' },
  });
});
