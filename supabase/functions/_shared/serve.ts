import { service } from './database.ts';
import { corsHeaders, type z } from './deps.ts';
import { Refusal } from './refusal.ts';

// Any other failure of Auth is an outage, which must not read as a sign-out.
const BAD_TOKEN_STATUSES = [400, 401, 403, 404];

const reply = (body: unknown, status = 200) =>
  Response.json(body, { status, headers: corsHeaders });

/** Answers POST requests with the handler's result as JSON, or with its refusal. */
export const serve = (handle: (request: Request) => Promise<unknown>) =>
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { headers: corsHeaders });
    if (request.method !== 'POST') return reply({ refusal: 'not_allowed' }, 405);
    try {
      return reply((await handle(request)) ?? {});
    } catch (error) {
      if (error instanceof Refusal) return reply({ refusal: error.message }, error.status);
      console.error(error);
      return reply({ error: 'The request could not be completed.' }, 500);
    }
  });

const identify = async (request: Request) => {
  const token = request.headers.get('authorization')?.replace(/^Bearer\s*/i, '');
  if (!token) throw new Refusal('not_signed_in');
  const { data, error } = await service.auth.getUser(token);
  if (!error) return data.user.id;
  throw BAD_TOKEN_STATUSES.includes(error.status ?? 0) ? new Refusal('not_signed_in') : error;
};

const readInput = async <Input>(request: Request, schema: z.ZodType<Input>) => {
  const body = await request.text();
  try {
    return schema.parse(JSON.parse(body || '{}'));
  } catch {
    throw new Refusal('invalid_input');
  }
};

/** Serves a signed-in person. Their id comes from Auth, never from what they send. */
export const serveUser = <Input>(
  schema: z.ZodType<Input>,
  handle: (userId: string, input: Input) => Promise<unknown>,
) => serve(async (request) => handle(await identify(request), await readInput(request, schema)));
