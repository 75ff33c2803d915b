import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Blank } from '@/components/ui/blank';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Rule } from '@/components/ui/rule';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { CheckoutText } from '@/constants/strings/purchases';
import { Size, Space } from '@/constants/theme';
import { TypeScale } from '@/constants/type-scale';
import { useFamily } from '@/hooks/family/use-family';
import { useCheckout, useProduct, type CheckoutAction } from '@/hooks/purchases/use-checkout';
import { Feel } from '@/lib/haptics';
import { owns } from '@/lib/purchases/ownership';
import type { Product, ProductId } from '@/types/purchases';

const Note = ({ title, body }: { title: string; body: string }) => (
  <View style={styles.note}>
    <Type kind="strong">{title}</Type>
    <Type tone="secondary">{body}</Type>
  </View>
);

const Price = ({ product: { price, period } }: { product: Product }) => (
  <View style={styles.price}>
    <Type kind="title">{price}</Type>
    <Type tone="secondary" style={styles.terms}>
      {period ? CheckoutText.renews(period) : CheckoutText.paidOnce}
    </Type>
  </View>
);

type Props = { productId: ProductId; onOwned: () => void };

/** The foot of a purchase sheet: the price, the way to buy, and Restore. */
export const Checkout = ({ productId, onOwned }: Props) => {
  const { family, isEditor } = useFamily();
  const listing = useProduct(productId);
  const checkout = useCheckout(productId);

  // The family is watched, not the button, because a receipt can also get through later.
  const owned = owns(family, productId);
  const finish = useEffectEvent(() => {
    Feel.finished();
    onOwned();
  });
  useEffect(() => {
    if (owned) finish();
  }, [owned]);

  if (listing.data === null) {
    return (
      <>
        <Rule />
        <Note {...CheckoutText.unavailable} />
      </>
    );
  }

  const control = (action: CheckoutAction) => ({
    onPress: () => checkout.mutate(action),
    busy: checkout.isPending && checkout.variables === action,
    disabled: checkout.isPending && checkout.variables !== action,
  });
  const setback = checkout.data && CheckoutText.setback[checkout.data];
  const editorName = family.members.find(({ role }) => role === 'editor')?.displayName ?? '';
  const noPrice = !listing.data && listing.isError;

  return (
    <>
      <Rule />
      {setback && (
        <View>
          <ErrorText message={setback.title} />
          <Type tone="secondary">{setback.body}</Type>
        </View>
      )}
      {listing.data && <Price product={listing.data} />}
      {listing.isPending && <Blank width="40%" height={TypeScale.title.leading} />}
      {noPrice && <ErrorText message={CheckoutText.noPrice} />}
      <View style={styles.actions}>
        <View style={styles.main}>
          {!isEditor && (
            <Note title={CheckoutText.member.title} body={CheckoutText.member.body(editorName)} />
          )}
          {isEditor && noPrice && (
            <Button icon="again" label={CommonText.retry} onPress={listing.refetch} />
          )}
          {isEditor && !noPrice && (
            <Button
              label={CheckoutText.buy[productId]}
              {...control('buy')}
              {...(listing.isPending && { disabled: true })}
            />
          )}
        </View>
        <Button
          look="outline"
          label={CheckoutText.restore}
          {...control('restore')}
          style={styles.restore}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  note: { minHeight: Size.button, justifyContent: 'center' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: Space.sm },
  terms: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Space.md },
  main: { flexGrow: 8, flexShrink: 1 },
  restore: { flexGrow: 1 },
});
