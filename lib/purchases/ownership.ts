import type { Family } from '@/types/family';
import type { DesignId } from '@/types/issues';
import type { ProductId } from '@/types/purchases';

export type Entitlement = Pick<Family, 'packs' | 'planActive'>;

export const PACK_DESIGNS: readonly DesignId[] = ['album', 'board', 'seasonal', 'mini'];

export const owns = ({ packs, planActive }: Entitlement, productId: ProductId) =>
  productId === 'family_plan' ? planActive : packs.includes(productId);

export const isLocked = (design: DesignId, family: Entitlement) =>
  PACK_DESIGNS.includes(design) && !owns(family, 'style_pack');
