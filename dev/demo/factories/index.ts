import {coconut} from './coconut';
import {electrics} from './electrics';
import {farm} from './farm';
import {footwear} from './footwear';
import {garments} from './garments';
import {handicrafts} from './handicrafts';
import {pottery} from './pottery';
import {riceMill} from './riceMill';
import {woodwork} from './woodwork';

/** Invented, like everything they sell. */
export const factories = [
  pottery,
  footwear,
  farm,
  garments,
  handicrafts,
  electrics,
  woodwork,
  coconut,
  riceMill,
];
