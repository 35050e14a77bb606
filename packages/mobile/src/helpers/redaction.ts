// Removes personal data and secrets from an error before it leaves the phone.

// Bounds the work of the patterns on a message that embeds a whole response.
const MAX_MESSAGE_LENGTH = 2000;

/** In order: a URL can contain any of the others. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z][a-z\d+.-]*:\/\/[^\s"']+/gi, '[url]'],
  [/[^\s"<>(),:;=]+(@|%40)[^\s"'<>(),;]+/g, '[email]'],
  [/\b(Bearer) +[^\s"']+/gi, '$1 [token]'],
  [/((?:token|password|receipt)\\?"?\s*[:=]\s*)("[^"]*"|\S+)/gi, '$1[token]'],
  // Session tokens, push tokens, keys and UUIDs.
  [/[\w-]{32,}/g, '[token]'],
  // Mailed codes and activation codes.
  [/\b[A-Z\d]{4}(-[A-Z\d]{4}){2,}\b/g, '[token]'],
  [
    /\b((?:lat|lon|lng|latitude|longitude)\\?"?\s*[:=]?\s*)-?\d[\d.]*/gi,
    '$1[position]',
  ],
  // Two decimals of a degree already locate a car to about 1 km.
  [/-?\b\d{1,3}(\.\d{2,}|,\d{3,})/g, '[position]'],
  [/\+\d[\d ]{6,}\d/g, '[phone]'],
];

const STACK_FRAME_PATTERN = /^\s+at /;

/** Drops the word at the cut, because no pattern would recognise a part of a secret. */
function truncateText(text: string): string {
  if (text.length <= MAX_MESSAGE_LENGTH) {
    return text;
  }
  const endIndex = Math.max(text.lastIndexOf(' ', MAX_MESSAGE_LENGTH), 0);
  return `${text.slice(0, endIndex)} [truncated]`;
}

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    truncateText(text)
  );
}

/**
 * Returns a new error with only the name, the redacted message and the stack
 * frames of `thrown`. Other properties, such as `cause` and the request of an
 * axios error, can hold a token and are left out.
 */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(
      typeof thrown === 'string'
        ? redactText(thrown)
        : `A value of type ${typeof thrown} was thrown`
    );
  }
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const error = new Error(redactText(thrown.message));
  error.name = thrown.name;
  error.stack = [String(error), ...frames].join('\n');
  return error;
}
