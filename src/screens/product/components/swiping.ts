/** How pictures are swiped. The default paging would spring back from a drag that ends at rest. */
export const swiping = {
  loop: false,
  snapMode: 'nearest',
  snapMomentum: 0.15,
  renderWindowSize: 3,
} as const;
