import { MAX_NAME_LENGTH } from '@/constants/limits';

const COPY_SUFFIX = / copy(?: \d+)?$/;

/** Gives `Party copy`, or `Party copy 2` if that is among `existingNames`, within the name limit. */
export function getCopyName(name: string, existingNames: readonly string[]): string {
  const characters = [...name.replace(COPY_SUFFIX, '')];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const baseName = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const copyName = baseName.trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
