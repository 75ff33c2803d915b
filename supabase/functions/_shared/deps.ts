// Every package that the functions use, pinned in one place.
export { createClient } from 'npm:@supabase/supabase-js@2.121.0';
export { corsHeaders } from 'npm:@supabase/supabase-js@2.121.0/cors';
export { z } from 'npm:zod@4.7.3';
