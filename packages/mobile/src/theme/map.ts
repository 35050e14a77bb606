// Tokens for what is drawn on and over the map.

/** In points. `interval` is the distance between the centres of two dots. */
export const dottedLineSizes = { width: 6, interval: 12 };

export const mapShadows = {
  control: '0 2px 6px rgba(0, 0, 0, 0.25)',
  sheet: '0 -2px 16px rgba(0, 0, 0, 0.14)',
};
