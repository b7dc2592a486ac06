import {foldTallyChanges} from '../../records/tallies';
import type {Context} from '../context';

export function foldTallies({database}: Context): Promise<void> {
  return database.transaction(async tx => foldTallyChanges(tx));
}
