import { Stack } from 'expo-router';

import { DraftCourier } from '@/components/articles/draft-courier';
import { FamilyGate } from '@/components/family/family-gate';

const FamilyLayout = () => (
  <FamilyGate>
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
    <DraftCourier />
  </FamilyGate>
);

export default FamilyLayout;
