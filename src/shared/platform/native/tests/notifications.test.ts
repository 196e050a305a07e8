import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
}));

const NOTIFICATION = { id: '1', title: 'Assigned to you', body: 'SA-T <b> & RA-T' };

function mockPermission(authorizationStatus: AuthorizationStatus): void {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({ authorizationStatus } as NotificationSettings);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission(AuthorizationStatus.AUTHORIZED);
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
