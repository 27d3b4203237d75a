export const priceText = ({ price, currency }) =>
  price.toLocaleString(undefined, { style: 'currency', currency });
