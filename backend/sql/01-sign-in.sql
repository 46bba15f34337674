grant select, update (display_name, needs_name, notify_gifts, notify_conversations, notify_exchanges)
  on profiles to wishlist_caller;
create policy own on profiles using (id = me());

grant select, delete on sessions to wishlist_caller;
create policy own on sessions using (profile_id = me());

create function session_lifetime() returns interval immutable return interval '550 days';

-- Using a session renews it, at most once a day so that reads stay reads.
create function session_profile(the_hash text) returns uuid
language plpgsql security definer set search_path from current as $$
declare
  profile uuid;
  expiry timestamptz;
begin
  select profile_id, expires_at into profile, expiry
  from sessions where token_hash = the_hash and expires_at > now();
  if not found then
    perform refuse('signed_out');
  end if;
  if expiry < now() + session_lifetime() - interval '1 day' then
    update sessions set expires_at = now() + session_lifetime() where token_hash = the_hash;
  end if;
  return profile;
end $$;

-- Runs the rest of the transaction as the token's holder.
create function act_as(token_hash text) returns uuid language plpgsql as $$
declare
  profile uuid := session_profile(token_hash);
begin
  return case when become(profile) then profile end;
end $$;

-- Without may_sign_up, only a server's first account can be made.
create function profile_for_email(address text, may_sign_up boolean) returns uuid
language plpgsql as $$
begin
  if not may_sign_up and not exists (select from profiles where email = address) then
    perform pg_advisory_xact_lock(hashtextextended('first account', 0));
    if exists (select from profiles where email <> address) then
      perform refuse('sign_up_closed');
    end if;
  end if;
  insert into profiles (email) values (address) on conflict (email) do nothing;
  return (select id from profiles where email = address);
end $$;

create function open_session(profile uuid, the_hash text) returns void language sql as $$
  insert into sessions (profile_id, token_hash, expires_at)
  values (profile, the_hash, now() + session_lifetime());
$$;

create function hash_of(secret text) returns text stable
return encode(sha256(convert_to(secret, 'utf8')), 'hex');

create function store_sign_in_mail(address text, the_code text, the_link text) returns void
language sql security definer set search_path from current as $$
  insert into sign_in_codes (email_hash, code_hash, link_hash) values (hash_of(address), the_code, the_link);
$$;

-- A guess counts against every live code of the address. A wrong one returns
-- false, since an error would roll the count back.
create function redeem_sign_in_code(address text, guess_hash text, token_hash text, may_sign_up boolean)
returns boolean language plpgsql security definer set search_path from current as $$
declare
  matched uuid;
begin
  with tried as (
    update sign_in_codes set guesses = guesses + 1
    where email_hash = hash_of(address) and expires_at > now() and guesses < 5
    returning id, code_hash
  )
  select id into matched from tried where code_hash = guess_hash;
  if not found then
    return false;
  end if;
  delete from sign_in_codes where id = matched;
  perform open_session(profile_for_email(address, may_sign_up), token_hash);
  return true;
end $$;

-- Too long to guess, so no wrong guess ends it, and a stranger cannot.
create function redeem_sign_in_link(address text, the_link text, token_hash text, may_sign_up boolean)
returns void language plpgsql security definer set search_path from current as $$
begin
  delete from sign_in_codes
  where email_hash = hash_of(address) and link_hash = the_link and expires_at > now();
  if not found then
    perform refuse('link_invalid');
  end if;
  perform open_session(profile_for_email(address, may_sign_up), token_hash);
end $$;

create function store_nonce(the_hash text) returns void
language sql security definer set search_path from current as $$
  insert into sign_in_nonces (nonce_hash) values (the_hash);
$$;

-- verified_email is null unless the provider vouches for the address.
create function redeem_identity(
  the_nonce text, the_issuer text, the_subject text, verified_email text, token_hash text,
  may_sign_up boolean
) returns void language plpgsql security definer set search_path from current as $$
declare
  profile uuid;
begin
  delete from sign_in_nonces where nonce_hash = the_nonce and expires_at > now();
  if not found then
    perform refuse('provider_refused');
  end if;
  select profile_id into profile from identities where issuer = the_issuer and subject = the_subject;
  if not found then
    if verified_email is null then
      perform refuse('email_unverified');
    end if;
    profile := profile_for_email(verified_email, may_sign_up);
    insert into identities values (the_issuer, the_subject, profile) on conflict do nothing;
  end if;
  perform open_session(profile, token_hash);
end $$;

-- Counts tries in a fixed window, for all server processes. A negative step gives one back.
create function count_try(the_key text, step int, seconds int) returns int
language sql security definer set search_path from current as $$
  insert into throttles as t values (the_key, greatest(step, 0), now() + make_interval(secs => seconds))
  on conflict (key_hash) do update set
    hits = case when t.expires_at > now() then t.hits + step else excluded.hits end,
    expires_at = case when t.expires_at > now() then t.expires_at else excluded.expires_at end
  returning hits;
$$;

create function sweep_expired() returns void
language sql security definer set search_path from current as $$
  delete from sessions where expires_at < now();
  delete from sign_in_codes where expires_at < now();
  delete from sign_in_nonces where expires_at < now();
  delete from throttles where expires_at < now();
  delete from idempotency_keys where expires_at < now();
$$;

grant execute on function session_profile, act_as, store_sign_in_mail, redeem_sign_in_code,
  redeem_sign_in_link, store_nonce, redeem_identity, count_try, sweep_expired to wishlist_session;
