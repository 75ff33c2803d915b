import { MaxLength } from '@/constants/limits';
import { lengthOf } from '@/lib/text';

export type NameKind = 'paperName' | 'displayName';

export const isValidName = (kind: NameKind, name: string) =>
  lengthOf(name) > 0 && lengthOf(name) <= MaxLength[kind];
