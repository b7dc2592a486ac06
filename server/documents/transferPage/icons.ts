import {icon} from '../webPage';

/** From Material Design Icons (Apache 2.0). */
export const icons = {
  copy: icon(
    'M19 21H8V7h11m0-2H8a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2V7a2 2 0 0 0-2-2m-3-4H4a2 2 0 0 0-2 2v14h2V3h12z',
  ),
  save: icon('M5 20h14v-2H5m14-9h-4V3H9v6H5l7 7z'),
  paid: icon('m9 20.42-6.21-6.21 2.83-2.83L9 14.77l9.88-9.89 2.83 2.83z'),
  closed: icon(
    'M11 15h2v2h-2zm0-8h2v6h-2zm1-5a10 10 0 1 0 0 20 10 10 0 0 0 0-20m0 18a8 8 0 1 1 0-16 8 8 0 0 1 0 16',
  ),
};
