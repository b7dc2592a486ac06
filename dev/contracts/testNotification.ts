/** What the local push services show. */
export const testNotification = {
  title: 'Tận Xưởng',
  body: 'A test notification. Press it to open Orders.',
  link: 'orders',
};

/** The panel raises this event on the app's window. */
export const FIRE_TEST_NOTIFICATION = 'fire-test-notification';
