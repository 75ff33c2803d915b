import { MemberLimit, ShareWidth } from '@/constants/limits';

const NOT_COMPLETED = "Purchase couldn't be completed";

export const PackText = {
  title: 'Style pack',
  summary: 'Four designs for the whole family.',
  previous: 'Previous sample',
  next: 'Next sample',
  position: (place: number, count: number) => `${place} of ${count}`,
  sample: (name: string) => `Sample page: ${name}`,
};

export const PlanText = {
  title: 'Family plan',
  summary: 'One plan for the whole family.',
  images: {
    title: 'High-quality images',
    body: `Pages and PDFs ${ShareWidth.high} pixels wide instead of ${ShareWidth.standard}, sharp enough to print.`,
  },
  members: {
    title: 'More members',
    body: `Room for ${MemberLimit.plan} people instead of ${MemberLimit.free}, so aunts, uncles and cousins can write too.`,
  },
};

export const CheckoutText = {
  buy: { style_pack: 'Buy', family_plan: 'Subscribe' },
  restore: 'Restore',
  paidOnce: 'Paid once',
  renews: (period: string) => `Every ${period}, until you cancel`,
  member: {
    title: 'Ask your editor',
    body: (editorName: string) => `${editorName} can buy this.`,
  },
  unavailable: {
    title: 'Purchases are not available yet',
    body: 'This will go on sale in a later version.',
  },
  noPrice: "The store can't be reached. Check your connection.",
  setback: {
    failed: { title: NOT_COMPLETED, body: 'Check your connection and try again.' },
    undelivered: {
      title: NOT_COMPLETED,
      body: "Your payment is safe. It unlocks once Homefold can be reached, and you won't pay twice.",
    },
    refused: {
      title: NOT_COMPLETED,
      body: "The store's receipt wasn't accepted. If you bought this with another Homefold account, sign in with that one.",
    },
    notFound: {
      title: 'Nothing to restore',
      body: 'This store account has no such purchase, or it has ended.',
    },
  },
};
