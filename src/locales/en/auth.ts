import type {auth as vi} from '../vi/auth';

export const auth: typeof vi = {
  signIn: 'Sign in',
  promises: {
    genuine: 'Genuine, from\nthe factory',
    noFees: 'No middleman\nfees',
    returns: 'Returns in\n7–14 days',
  },
  phone: 'Phone number',
  phonePlaceholder: 'Your mobile number',
  getCode: 'Get code',
  browseFirst: 'Browse first',
  enterCode: 'Enter the code we texted',
  codeSentTo: 'Sent to {{phone}}',
  changePhone: 'Change',
  code: 'Confirmation code',
  codeResent: 'A new code is on its way',
  confirm: 'Confirm',
  agreement: 'By continuing, you agree to the',
  and: 'and',
  expired: 'You were signed out. Please sign in again.',
  provider: {
    or: 'or',
    continue: 'Continue with {{name}}',
    confirmPhone: 'Confirm your phone number once. Next time you won’t need a code.',
    down: 'This way of signing in isn’t answering. Try again or use your phone number.',
  },
  guestOrders: {
    title: 'Your orders live here',
    message: 'Sign in to see and follow what you have ordered.',
  },
};
