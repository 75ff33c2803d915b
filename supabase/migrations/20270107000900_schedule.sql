-- The scheduled job. Every time zone's midnight falls on a quarter hour, so it runs on each.

create function public.is_schedule_secret(p_secret text) returns boolean
language sql stable security definer set search_path = '' as $$
  -- Digests, so that the time taken to compare says nothing about the secret.
  select extensions.digest(p_secret, 'sha256') = extensions.digest(schedule_secret, 'sha256')
  from private.settings
$$;

-- The job's chores after closing: lapsed plans, old wrong codes and stray photos.
create function public.tidy_up() returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_batch_size constant integer := 1000;
  v_family_id uuid;
begin
  perform private.discard_stray_photos();
  delete from private.wrong_codes where counts_until <= now();

  for v_family_id in
    select id from public.families
    where id in (select family_id from public.entitlements where plan_active and plan_expires_at <= now())
    limit v_batch_size
    for update skip locked
  loop
    perform private.refresh_entitlement(v_family_id);
  end loop;
end $$;

create function private.call_close_issues() returns void
language plpgsql set search_path = '' as $$
declare
  v_settings private.settings := (select settings from private.settings);
begin
  if v_settings.project_url is null then
    raise exception 'Set project_url in private.settings, or issues will not close on schedule.';
  end if;
  perform net.http_post(
    url := rtrim(v_settings.project_url, '/') || '/functions/v1/close-issues',
    headers := jsonb_build_object(
      'Content-Type', 'application/json',
      'x-schedule-secret', v_settings.schedule_secret
    ),
    timeout_milliseconds := 120000
  );
end $$;

do $$
begin
  if (select count(*) from pg_available_extensions where name in ('pg_cron', 'pg_net')) < 2 then
    raise warning 'pg_cron or pg_net is not available. Call close-issues every 15 minutes from elsewhere.';
    return;
  end if;
  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  perform cron.schedule('close-issues', '*/15 * * * *', 'select private.call_close_issues()');
end $$;

-- Access

revoke all on function public.is_schedule_secret, public.tidy_up from public, anon, authenticated;
grant execute on function public.is_schedule_secret, public.tidy_up to service_role;
