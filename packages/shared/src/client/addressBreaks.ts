const ZERO_WIDTH_SPACE = '\u200B';
const ADDRESS_PATTERN = /(@|:\/\/)\w/;
// Leaves out the last dot, so that `.com` never starts a line.
const SEPARATOR_PATTERN = /:\/\/|[@/]|[._+](?=.*\.\w)/g;

/** A scheme keeps its slashes. Any other separator starts the next line. */
function addBreak(separator: string): string {
  return separator === '://'
    ? separator + ZERO_WIDTH_SPACE
    : ZERO_WIDTH_SPACE + separator;
}

/** Lets each email address and URL in `text` wrap at a separator. Otherwise a long one breaks at any letter. */
export function addAddressBreaks(text: string): string {
  return text.replace(/\S+/g, word =>
    ADDRESS_PATTERN.test(word)
      ? word.replace(SEPARATOR_PATTERN, addBreak)
      : word
  );
}
