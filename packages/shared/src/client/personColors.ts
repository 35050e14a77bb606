const PERSON_COLORS = [
  '#0A5FE0',
  '#0B7A70',
  '#8A3FD1',
  '#B2500F',
  '#B8296B',
  '#4A55C7',
] as const;

/** For the people of one list, whose neighbours must differ in colour. */
export function getPersonColorByIndex(index: number): string {
  return PERSON_COLORS[index % PERSON_COLORS.length] ?? PERSON_COLORS[0];
}

/** Returns the colour that marks a person everywhere. White text is readable on each. */
export function getPersonColor(displayName: string): string {
  let characterSum = 0;
  for (const character of displayName) {
    characterSum += character.charCodeAt(0);
  }
  return getPersonColorByIndex(characterSum);
}
