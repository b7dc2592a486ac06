import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Product} from '../../models/products';

const MOST_KEPT = 10;

/** What a row that holds less than a whole product knows of it. */
export interface Glimpse {
  id: string;
  title: string;
  image: string | null;
  /** Left out where it may be an old one, as on an order. */
  unitPrice?: number;
}

/** The products last tapped, as their lists knew them. They are never saved. */
export const glimpsesSlice = createSlice({
  name: 'glimpses',
  initialState: [] as (Product | Glimpse)[],
  reducers: {
    productTapped: (earlier, {payload}: PayloadAction<Product | Glimpse>) =>
      [payload, ...earlier].slice(0, MOST_KEPT),
  },
});

export const {productTapped} = glimpsesSlice.actions;
