-- What every other subject builds on.

-- For whatever is not part of the API.
create schema private;

create type public.design_id as enum ('formal', 'classroom', 'album', 'board', 'seasonal', 'mini');

-- Stops the request with one of the codes in types/refusals.ts.
create function private.refuse(p_code text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'P0001', message = p_code;
end $$;

-- Wraps a check on what people send, so that breaking it reads like any other refusal.
create function private.valid(p_holds boolean) returns boolean
language plpgsql immutable set search_path = '' as $$
begin
  if not p_holds then
    raise exception using errcode = 'P0001', message = 'invalid_input';
  end if;
  return true;
end $$;

-- NFC, without the outer white space that JavaScript's trim() removes.
create function private.clean_text(p_text text) returns text
language sql immutable set search_path = '' as $$
  select btrim(
    normalize(p_text, nfc),
    U&'\0009\000A\000B\000C\000D\0020\00A0\1680\2000\2001\2002\2003\2004\2005\2006\2007'
      || U&'\2008\2009\200A\2028\2029\202F\205F\3000\FEFF'
  )
$$;

-- One row, which holds what differs between deployments.
create table private.settings (
  only_row boolean primary key default true check (only_row),
  -- Where the schedule finds the Edge Functions, such as https://<project>.supabase.co.
  project_url text,
  schedule_secret text not null default encode(extensions.gen_random_bytes(32), 'hex'),
  accepts_fake_receipts boolean not null default false,
  -- How far through the bucket the sweep for stray photos has got.
  last_swept_id uuid not null default '00000000-0000-0000-0000-000000000000'
);

alter table private.settings enable row level security;

insert into private.settings default values;
