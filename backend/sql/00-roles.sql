-- Connections idle as wishlist_session, which may touch no table, so code that
-- forgets to name its caller fails instead of seeing everything. act_as()
-- switches one transaction to wishlist_caller, which the policies bind.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['wishlist_session', 'wishlist_caller'] loop
    -- Roles belong to the whole cluster, so another database may have made them.
    if to_regrole(role_name) is null then
      execute format('create role %I nologin noinherit', role_name);
    end if;
    begin
      execute format('set local role %I', role_name);
      reset role;
    exception when insufficient_privilege then
      execute format('grant %I to current_user', role_name);
    end;
  end loop;
end $$;

grant usage on schema public, rules to wishlist_session, wishlist_caller;

-- The caller's profile id, or null, which no policy matches.
create function me() returns uuid stable
return nullif(current_setting('wishlist.caller', true), '')::uuid;

create function become(profile uuid) returns boolean
return set_config('wishlist.caller', profile::text, true) is not null
  and set_config('role', 'wishlist_caller', true) is not null;

-- Ends the request with one of the API's error codes, in its usual words or in these.
create function refuse(code text, words text default '') returns void language plpgsql as $$
begin
  raise exception using errcode = 'WL000', message = code, detail = words;
end $$;

create function refuse_past_limit(total numeric, most int, what text, remedy text default 'Remove')
returns void language sql as $$
  select refuse('limit_reached', format('You can have up to %s %s. %s first.', most, what,
    concat(remedy, case when total = most + 1 then ' one' else ' some' end)))
  where total > most;
$$;

grant execute on function me, become, refuse to wishlist_session, wishlist_caller;
grant execute on function refuse_past_limit to wishlist_caller;
