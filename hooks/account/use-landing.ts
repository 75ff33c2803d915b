import { useAccount } from '@/hooks/account/use-account';
import { useFamilyQuery } from '@/hooks/family/use-family';

/** Which of the app's three parts this person belongs in: Welcome, Family choice or Home. */
export const useLanding = () => {
  const account = useAccount();
  const family = useFamilyQuery().data;
  if (!account) return '/welcome';
  return family === null ? '/start' : '/';
};
