import { Stack } from 'expo-router';

import { DraftCourier } from '@/components/articles/draft-courier';
import { FamilyGate } from '@/components/family/family-gate';
import { ReceiptCourier } from '@/components/purchases/receipt-courier';
import { Duration } from '@/constants/theme';

// It only moves like a modal: on iOS, a real one would cover the toasts.
const RISING = { animation: 'slide_from_bottom', animationDuration: Duration.long } as const;

const FamilyLayout = () => (
  <FamilyGate>
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="write" options={RISING} />
    </Stack>
    <DraftCourier />
    <ReceiptCourier />
  </FamilyGate>
);

export default FamilyLayout;
