import { Alert } from 'react-native';

import { ANSWERS, PROMPT, type Outcome } from '@/dev/billing/prompt';

export const askOutcome = () =>
  new Promise<Outcome>((resolve) =>
    Alert.alert(
      PROMPT.title,
      PROMPT.question,
      ANSWERS.map(({ label, outcome }) => ({ text: label, onPress: () => resolve(outcome) })),
    ),
  );
