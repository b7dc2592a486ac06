import type {security as vi} from '../vi/security';

export const security: typeof vi = {
  title: 'Security',
  name: 'Security and data',
  hint: 'Devices, data download, deletion',
  advice: 'Never share a code',
  adviceDetail: 'Tận Xưởng, factories and couriers never need the codes that we text you.',
  access: 'Access',
  data: 'Your data',
  codeSentTo: 'To show that this is you, enter the code just sent to {{phone}}.',
  deletedBuyer: 'The buyer deleted their account',
  devices: {
    title: 'Devices',
    name: 'Signed-in devices',
    hint: 'See them and sign them out',
    unnamed: 'Unnamed device',
    current: 'This device',
    firstSeen: 'Signed in',
    lastSeen: 'Last used',
    now: 'Now',
    signOut: 'Sign out',
    signOutOne: 'Sign out {{name}}',
    signOutOthers: 'Sign out other devices',
    signOutMessage:
      'It takes effect at once. If a device was not yours, check your bank account and linked accounts too.',
    signedOut: 'Signed out remotely',
  },
  lock: {
    fingerprint: 'Fingerprint lock',
    face: 'Face lock',
    hint: 'At start, and after a minute away',
    prompt: 'Confirm that this is you',
    locked: 'The app is locked',
    refused: 'You weren’t recognised. Try again, or sign out and back in with your phone number.',
    unlock: 'Unlock',
    signOut: 'Sign out',
    unchanged: 'You weren’t recognised, so nothing changed',
  },
  linked: {
    title: 'Linked accounts',
    since: 'Signs in without a code, since {{date}}',
    remove: 'Remove',
    removeOne: 'Remove {{name}}',
    removeMessage:
      'It will no longer open your account. A device that is already signed in stays so until you sign it out.',
    removed: 'Link removed',
  },
  export: {
    title: 'Download my data',
    hint: 'Everything Tận Xưởng holds about you',
    message:
      'Your browser will save a JSON file with your profile, addresses, orders, bank account and the rest. Keep it private. Its links to private photos end after about a day.',
    download: 'Download',
  },
  deletion: {
    title: 'Delete account',
    hint: 'Erase your personal data for good',
    notYet: 'It can’t be deleted yet',
    notYetDetail: 'So that nobody loses goods or money, these must end first.',
    until: 'Until {{moment}}',
    final: 'This can’t be undone',
    finalDetail: 'You can still start a new, empty account with this phone number.',
    whatHappens: 'When you delete it',
    consequences: {
      erased: {
        title: 'Personal data is erased',
        subtitle:
          'Your phone number, name, e-mail, addresses, bank account, photos, review texts, posts, support requests and notifications.',
      },
      store: {
        title: 'Your store closes for good',
        subtitle: 'Its products leave the market at once.',
      },
      membership: {title: 'Your membership ends', subtitle: 'The days left are not refunded.'},
      kept: {
        title: 'The books are kept',
        subtitle:
          'The amounts, goods and stars of past orders, without your name or number. A refused parcel counts against this number for its 90 days.',
      },
    },
    getCode: 'Get a code to delete',
    lastStep: 'The last step',
    forGood: 'Delete for good',
    done: 'Your account has been deleted',
  },
};
