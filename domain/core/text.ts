import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

/** Lower case, without accents or stray spaces: the form that searches compare. */
export const searchable = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const matchesSearch = (text: string, search: string): boolean =>
  searchable(text).includes(searchable(search));

/** Orders as people do: CX2 before CX10. */
export const compareText = new Intl.Collator('en', {numeric: true, sensitivity: 'base'}).compare;

export const hashOf = (content: string | Uint8Array): string =>
  bytesToHex(sha256(typeof content === 'string' ? utf8ToBytes(content) : content));
