import type {sellerReturns as vi} from '../vi/sellerReturns';

export const sellerReturns: typeof vi = {
  noneHint: 'When a buyer asks for a return, you are told at once and have 2 days to answer.',
  whatArrived: 'What arrived',
  photosHint: 'Show the label, the parcel and the problem. The buyer sees them too.',
  restock: {
    question: 'Back into stock?',
    unanswered: 'Choose whether it goes back into stock',
    yes: 'Restock',
    yesHint: 'It is fit to sell again',
    no: 'Do not restock',
    noHint: 'It is broken or needs repair',
  },
  rates: {
    title: 'Return rates',
    outOf: '{{returned}} returned of {{sold}} sold',
    reasons: 'Reasons in all requests',
    none: 'No return has been requested',
    noneHint: 'Each product’s return rate and reasons will show here, so you know what to fix.',
  },
};
