/** Keenwell's mark: a leaf with a cut-out vein, as an SVG path in a 24 × 24 box. */
export const LEAF_PATH =
  'M21.5 2.5C11 2.2 4.2 6.2 4.2 13.6c0 1.3.3 2.5.8 3.5C7.4 13.4 10.8 10.3 15.4 8 10.2 11.9 5.6 16.7 2.5 21.5h2.6c.6-.9 1.2-1.7 1.8-2.4 1.1.6 2.4.9 3.8.9C18 20 21.8 13 21.5 2.5z';
