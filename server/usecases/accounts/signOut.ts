import type {Done} from '../../../models/fields';
import {deleteSession} from '../../records/sessions';
import type {Context} from '../context';

export async function signOut(context: Context, refreshToken: string): Promise<Done> {
  const shown = context.tokens.readRefresh(refreshToken);
  if (shown) {
    await deleteSession(context.database, shown.sessionId);
  }
  return {};
}
