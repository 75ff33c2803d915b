export type Account = { id: string; email: string };
