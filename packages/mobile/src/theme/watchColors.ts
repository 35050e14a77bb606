/** The drawn watch looks the same in light and dark. */
export const watchColors = {
  strap: '#46536A',
  caseHighlight: '#8A94A6',
  caseShadow: '#343B48',
  display: '#000000',
};
