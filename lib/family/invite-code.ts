import { INVITE_CODE_LENGTH } from '@/constants/limits';

const IN_A_LINK = /\/JOIN\/([A-Z0-9]+)/;

/**
 * The code in what was typed or pasted, which may be a link or the whole invitation. Case, spaces,
 * dashes and full-width letters make no difference. Null if there is nothing of a code's length.
 */
export const inviteCodeIn = (text: string) => {
  const plain = text.normalize('NFKC').toUpperCase();
  const code = IN_A_LINK.exec(plain)?.[1] ?? plain.replace(/[^A-Z0-9]/g, '');
  return code.length === INVITE_CODE_LENGTH ? code : null;
};
