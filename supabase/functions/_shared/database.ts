import { createClient } from './deps.ts';
import { isRefusalCode, Refusal } from './refusal.ts';

export const PROJECT_URL = Deno.env.get('SUPABASE_URL')!;

export const service = createClient(PROJECT_URL, Deno.env.get('SUPABASE_SERVICE_ROLE_KEY')!, {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** Calls a SQL function as the service role. A refusal, raised or returned, is thrown. */
export const callDatabase = async <Result = void>(
  name: string,
  args: Record<string, unknown> = {},
): Promise<Result> => {
  const { data, error } = await service.rpc(name, args);
  const refusal = error ? error.message : data?.refusal;
  if (isRefusalCode(refusal)) throw new Refusal(refusal);
  if (error) throw new Error(`${name} failed with ${error.code}: ${error.message}`);
  return data;
};
