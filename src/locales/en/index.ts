import type {vi} from '../vi';
import {common} from './common';

export const en: typeof vi = {
  common,
};
