import type {ReactElement} from 'react';
import type {Fulfilment} from '../useFulfilment';
import {HandInSheet} from './HandInSheet';
import {ReportSheet} from './ReportSheet';

export function FulfilmentSheets({fulfilment}: {fulfilment: Fulfilment}): ReactElement {
  const {handingIn, report, closeHandIn} = fulfilment;
  return handingIn && !report ? (
    <HandInSheet orders={handingIn} onClose={closeHandIn} />
  ) : (
    <ReportSheet fulfilment={fulfilment} />
  );
}
