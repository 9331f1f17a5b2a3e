/** File systems allow 255 bytes. The rest is left for a suffix and MediaStore's pending prefix. */
const MAX_NAME_SIZE_BYTES = 220;
const FALLBACK_NAME = 'file';

/** Control characters, lone surrogates, and what FAT forbids. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}"*/:<>?\\|]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

function splitName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Cuts between code points, so that the result is at most `maxSizeBytes` of UTF-8. */
function truncateToByteSize(text: string, maxSizeBytes: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  let sizeBytes = 0;
  for (const character of text) {
    sizeBytes += encoder.encode(character).length;
    if (sizeBytes > maxSizeBytes) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Returns `name` as one visible path segment that every phone file system accepts. */
export function sanitizeFileName(name: string): string {
  const visibleName = name
    .replace(FORBIDDEN_CHARACTER_PATTERN, '_')
    .trim()
    .replace(/^\.|\.$/g, '_');
  const { stem, extension } = splitName(visibleName || FALLBACK_NAME);
  return truncateToByteSize(stem, MAX_NAME_SIZE_BYTES - extension.length) + extension;
}

/** Shared storage ignores case, and Apple's file systems also ignore Unicode composition. */
function getCollisionKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Returns `name`, with a suffix such as " (2)" only when it is among `existingNames`. */
export function findUniqueName(name: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getCollisionKey));
  const { stem, extension } = splitName(name);
  let candidate = name;
  for (let copyNumber = 2; existingKeys.has(getCollisionKey(candidate)); copyNumber += 1) {
    candidate = `${stem} (${copyNumber})${extension}`;
  }
  return candidate;
}
