-- The style pack and the family plan.
--
-- A purchase belongs to its purchaser. A family's entitlement is worked out from the purchases of
-- whoever is in it now.

create table private.purchases (
  store text not null,
  -- The store's id for the purchase, which stays the same across renewals.
  transaction_id text not null,
  product_id text not null check (product_id in ('style_pack', 'family_plan')),
  user_id uuid not null references public.users on delete cascade,
  expires_at timestamptz,
  primary key (store, transaction_id, product_id),
  constraint only_plans_expire check ((product_id = 'family_plan') = (expires_at is not null))
);

create index purchases_by_purchaser on private.purchases (user_id);

alter table private.purchases enable row level security;

create table public.entitlements (
  family_id uuid primary key references public.families on delete cascade,
  packs text[] not null default '{}',
  -- As of checked_at. Rules read plan_expires_at, which is right at every moment.
  plan_active boolean not null default false,
  plan_expires_at timestamptz,
  checked_at timestamptz not null default now()
);

create index entitlements_by_expiry on public.entitlements (plan_expires_at) where plan_active;

create function private.has_plan(p_family_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.entitlements where family_id = p_family_id and plan_expires_at > now()
  )
$$;

create function private.has_design(p_family_id uuid, p_design public.design_id) returns boolean
language sql stable set search_path = '' as $$
  select p_design in ('formal', 'classroom') or exists (
    select from public.entitlements where family_id = p_family_id and 'style_pack' = any (packs)
  )
$$;

-- Works out the entitlement of a family that the caller has locked.
create function private.refresh_entitlement(p_family_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  update public.entitlements
  set checked_at = now(), (packs, plan_expires_at, plan_active) = (
    select
      coalesce(array_agg(distinct product_id) filter (where product_id <> 'family_plan'), '{}'),
      max(expires_at),
      coalesce(max(expires_at) > now(), false)
    from private.purchases join public.memberships using (user_id)
    where memberships.family_id = p_family_id
  )
  where family_id = p_family_id;

  -- Closed issues keep the design that they were published in.
  update public.families
  set plan_active = private.has_plan(id),
    default_design = case when private.has_design(id, default_design) then default_design else 'formal' end
  where id = p_family_id;
  update public.issues
  set design = case when private.has_design(family_id, design) then design else 'formal' end
  where family_id = p_family_id and status = 'open';
end $$;

-- Records purchases that a verifier has vouched for, and returns the family's entitlement with
-- the number recorded. One that someone else has already claimed is passed over.
create function public.record_purchases(p_user_id uuid, p_verified jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
  v_recorded integer;
begin
  if v_family.id is null then
    perform private.refuse('not_a_member');
  end if;

  insert into private.purchases (store, transaction_id, product_id, user_id, expires_at)
  select store, "transactionId", "productId", p_user_id, max("expiresAt")
  from jsonb_to_recordset(p_verified)
    as verified (store text, "transactionId" text, "productId" text, "expiresAt" timestamptz)
  group by store, "transactionId", "productId"
  on conflict (store, transaction_id, product_id) do update
  -- A device that has not seen the renewal yet must not undo it.
  set expires_at = greatest(purchases.expires_at, excluded.expires_at)
  where purchases.user_id = p_user_id;
  get diagnostics v_recorded = row_count;

  perform private.refresh_entitlement(v_family.id);
  return (
    select jsonb_build_object('recorded', v_recorded, 'packs', packs, 'planActive', plan_active)
    from public.entitlements
    where family_id = v_family.id
  );
end $$;

create function private.apply_default_design() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.has_design(new.id, new.default_design) then
    perform private.refuse('design_locked');
  end if;
  -- A default that fell back because its pack went was nobody's choice, and restyles nothing.
  if private.has_design(new.id, old.default_design) then
    update public.issues set design = new.default_design where family_id = new.id and status = 'open';
  end if;
  return null;
end $$;

create trigger apply_default_design after update of default_design on public.families
for each row when (new.default_design <> old.default_design)
execute function private.apply_default_design();

create function private.check_issue_design() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.has_design(new.family_id, new.design) then
    perform private.refuse('design_locked');
  end if;
  return new;
end $$;

create trigger check_issue_design before update of design on public.issues
for each row when (new.design <> old.design) execute function private.check_issue_design();

create function public.accepts_fake_receipts() returns boolean
language sql stable security definer set search_path = '' as $$
  select accepts_fake_receipts from private.settings
$$;

-- Access

alter table public.entitlements enable row level security;

create policy "Members see what their family has" on public.entitlements
for select to authenticated using (family_id = (select private.my_family_id()));

revoke all on public.entitlements from anon, authenticated, service_role;
grant select on public.entitlements to authenticated, service_role;

revoke all on function public.record_purchases, public.accepts_fake_receipts
from public, anon, authenticated;
grant execute on function public.record_purchases, public.accepts_fake_receipts to service_role;
