import type {SignIn} from '../../../models/accounts';
import type {DataServices} from '../../../src/device';
import {createAppStore} from '../../../store';

/** Leaves the device as the app would after this sign-in, for the app to find when it starts. */
export async function saveSignIn(services: DataServices, signIn: SignIn): Promise<void> {
  const {client, persistor, restored} = createAppStore(services);
  await restored;
  await client.signIn(signIn);
  await persistor.flush();
  persistor.pause();
}
