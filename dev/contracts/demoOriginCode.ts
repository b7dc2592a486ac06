/** On the label of a delivered parcel in the demo market. */
export const DEMO_ORIGIN_CODE = '7K4M2QDXH9WB';
