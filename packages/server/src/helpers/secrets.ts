// Random secrets. They have enough entropy for an unsalted hash to protect them.
import { createHash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which people misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;
const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function generateCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  ).join('');
}

/** Returns a code that a person can type, such as `K7QD-92MX-4TPA`. A group has 19.8 bits. */
export function generateCode(groupCount: number): string {
  return Array.from({ length: groupCount }, generateCodeGroup).join('-');
}

export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
