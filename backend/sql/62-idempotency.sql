-- Null unless a request with this key has succeeded. It holds the account, so
-- a twin on any process waits here until the first has committed or failed.
create function recall_request(the_key text) returns json
language plpgsql security definer set search_path from current as $$
begin
  perform hold_account();
  return (
    select json_build_object('requestHash', request_hash, 'ids', ids) from idempotency_keys
    where profile_id = me() and key_hash = the_key and expires_at > now()
  );
end $$;

create function remember_request(the_key text, the_request text, made text[]) returns void
language plpgsql security definer set search_path from current as $$
begin
  insert into idempotency_keys (profile_id, key_hash, request_hash, ids) values (me(), the_key, the_request, made)
  on conflict (profile_id, key_hash) do update
  set request_hash = excluded.request_hash, ids = excluded.ids, expires_at = excluded.expires_at;
end $$;

grant execute on function recall_request, remember_request to wishlist_caller;
