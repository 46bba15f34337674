create function seat_organizer() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into exchange_members (exchange_id, profile_id, display_name)
  select new.id, id, display_name from profiles where id = new.organizer_id;
  return null;
end $$;
create trigger seat_organizer after insert on exchanges
  for each row execute function seat_organizer();

create function require_state(actual exchange_state, variadic allowed exchange_state[])
returns void language sql as $$
  select refuse(case actual
    when 'open' then 'exchange_not_drawn' when 'drawn' then 'exchange_drawn' else 'exchange_closed' end)
  where actual <> all (allowed);
$$;

-- Every change to an exchange starts here, so that two never overlap.
create function lock_exchange(exchange uuid, as_organizer boolean, variadic allowed exchange_state[])
returns exchanges language plpgsql security definer set search_path from current as $$
declare
  locked exchanges;
begin
  select * into locked from exchanges where id = exchange for no key update;
  if not exists (select from exchange_members where exchange_id = exchange and profile_id = me()) then
    perform refuse('not_found');
  elsif as_organizer and locked.organizer_id <> me() then
    perform refuse('organizer_only');
  end if;
  perform require_state(locked.state, variadic allowed);
  return locked;
end $$;

create function tell_members(exchange exchanges, the_kind notification_kind) returns void
language sql as $$
  select notify_people(
    array(select profile_id from exchange_members where exchange_id = exchange.id),
    the_kind, exchange.id, exchange.name, exchange => exchange.id
  );
$$;

create function drop_exclusions() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  delete from exclusions
  where exchange_id in (select exchange_id from seats) and (
    (exchange_id, giver_id) in (select exchange_id, profile_id from seats)
    or (exchange_id, receiver_id) in (select exchange_id, profile_id from seats)
  );
  return null;
end $$;
create trigger drop_exclusions after delete on exchange_members
  referencing old table as seats for each statement execute function drop_exclusions();

create function remove_exchange_member(exchange uuid, member uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  locked exchanges := lock_exchange(exchange, member <> me(), 'open');
begin
  if member = locked.organizer_id then
    perform refuse('organizer_cannot_leave');
  end if;
  delete from exchange_members where exchange_id = exchange and profile_id = member;
  if not found then
    perform refuse('not_found');
  end if;
  perform bar_if_removed(exchange, member);
end $$;

create function set_exclusions(exchange uuid, givers uuid[], receivers uuid[]) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform lock_exchange(exchange, true, 'open');
  if exists (
    select unnest(givers || receivers)
    except select profile_id from exchange_members where exchange_id = exchange
  ) then
    perform refuse('not_a_member');
  end if;
  delete from exclusions where exchange_id = exchange;
  insert into exclusions select exchange, * from unnest(givers, receivers);
  perform announce('exchange.changed', exchange, only_for => me());
end $$;

-- Only a member and their giver know of a link, so only they hear of it.
create function announce_link() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  link linked_lists := coalesce(new, old);
begin
  perform announce('access.changed', link.list_id, is_hidden => true);
  perform announce('exchange.changed', link.exchange_id, only_for => link.profile_id);
  perform announce('exchange.changed', exchange_id, only_for => giver_id)
  from assignments where exchange_id = link.exchange_id and receiver_id = link.profile_id;
  return null;
end $$;
create trigger announce after insert or delete on linked_lists
  for each row execute function announce_link();

-- An exchange's state decides who has its linked lists, and its budget shows on them.
create function announce_access() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform announce('access.changed', list_id, is_hidden => true)
  from (select list_id from linked_lists where exchange_id = new.id order by list_id) linked;
  return null;
end $$;
create trigger announce_access after update on exchanges
  for each row execute function announce_access();

create function link_list(exchange uuid, list uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  previous uuid;
begin
  perform lock_exchange(exchange, false, 'open', 'drawn');
  if list is not null and not exists (select from lists where id = list and owner_id = me()) then
    perform refuse(case when list in (select * from my_giving_lists())
      then 'owner_only' else 'not_found' end);
  end if;
  select list_id into previous from linked_lists where exchange_id = exchange and profile_id = me();
  perform lock_list(previous);
  delete from linked_lists where exchange_id = exchange and profile_id = me();
  insert into linked_lists select exchange, me(), list where list is not null;
  perform drop_stranded_claims(previous, giver_id)
  from assignments where exchange_id = exchange and receiver_id = me() and previous is not null;
end $$;

-- The organizer writes every assignment here and can read back only their own.
create function save_draw(exchange uuid, givers uuid[], receivers uuid[]) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform tell_members(lock_exchange(exchange, true, 'open'), 'exchange_drawn');
  insert into assignments (exchange_id, giver_id, receiver_id)
  select exchange, * from unnest(givers, receivers);
  update exchanges set state = 'drawn', drawn_at = now() where id = exchange;
end $$;

-- Moves a drawn exchange to a state that grants no access to lists.
create function leave_drawn_state(exchange uuid, next_state exchange_state) returns void
language plpgsql as $$
declare
  ended list_access[] := array(select a from list_access a where exchange_id = exchange order by list_id);
  access list_access;
begin
  perform lock_list(list_id) from unnest(ended);
  update exchanges set state = next_state, drawn_at = case when next_state = 'closed' then drawn_at end
  where id = exchange;
  foreach access in array ended loop
    update aliases set is_kept = true
    where next_state = 'closed' and list_id = access.list_id and profile_id = access.profile_id;
    perform drop_stranded_claims(access.list_id, access.profile_id);
  end loop;
end $$;

create function reset_draw(exchange uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform tell_members(lock_exchange(exchange, true, 'drawn'), 'exchange_reset');
  perform leave_drawn_state(exchange, 'open');
  delete from assignments where exchange_id = exchange;
  delete from exchange_members where exchange_id = exchange and display_name is null;
end $$;

create function close_exchange(exchange uuid) returns void
language sql security definer set search_path from current as $$
  select lock_exchange(exchange, true, 'drawn');
  select leave_drawn_state(exchange, 'closed');
$$;

create function nudge_receiver(exchange uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  locked exchanges := lock_exchange(exchange, false, 'drawn');
  mine assignments;
begin
  select * into mine from assignments where exchange_id = exchange and giver_id = me();
  if exists (select from linked_lists where exchange_id = exchange and profile_id = mine.receiver_id) then
    perform refuse('nothing_to_nudge');
  elsif mine.nudged_at > now() - interval '1 day' then
    perform refuse('already_nudged');
  end if;
  update assignments set nudged_at = now() where exchange_id = exchange and giver_id = me();
  perform notify_people(array[mine.receiver_id], 'nudge', exchange, locked.name, exchange => exchange);
end $$;

grant execute on function lock_exchange, remove_exchange_member, set_exclusions, link_list,
  save_draw, reset_draw, close_exchange, nudge_receiver to wishlist_session, wishlist_caller;
