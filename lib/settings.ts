const url = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim();
const key = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim();

/** Null in a build that was made without a usable Supabase URL and key. */
export const backendSettings = url && key && /^https?:\/\/./i.test(url) ? { url, key } : null;
