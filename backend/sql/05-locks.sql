-- Whatever checks and then writes holds its subject first, in this order: the
-- caller's account, then a group or an exchange, then lists by id. The locks
-- are advisory, since no policy lets a giver lock a row of the owner's.

-- A rename or a deletion touches rows of every kind, so it waits for all other writes.
create function hold_everything() returns void
return pg_advisory_xact_lock(1);

create function hold(subject uuid) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(1), pg_advisory_xact_lock(hashtextextended(subject::text, 0));
end $$;

create function hold_all(subjects uuid[]) returns void language sql as $$
  select hold(subject) from (select distinct unnest(subjects) as subject order by 1) in_order;
$$;

-- The account may have been deleted while this waited.
create function hold_account() returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold(me());
  if not exists (select from profiles where id = me()) then
    perform refuse('signed_out');
  end if;
end $$;

grant execute on function hold_account to wishlist_caller;
