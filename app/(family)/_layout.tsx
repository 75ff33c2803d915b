import { Stack } from 'expo-router';

import { FamilyGate } from '@/components/family/family-gate';

const FamilyLayout = () => (
  <FamilyGate>
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  </FamilyGate>
);

export default FamilyLayout;
