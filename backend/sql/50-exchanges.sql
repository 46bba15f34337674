-- An exchange, its members and its exclusions.

create function my_exchanges() returns setof uuid
language plpgsql stable security definer set search_path from current rows 10 as $$
begin
  return query select exchange_id from exchange_members where profile_id = me();
end $$;

alter table exchanges alter organizer_id set default me();
grant select, insert (name, budget, currency, exchange_date),
  update (name, budget, currency, exchange_date) on exchanges to wishlist_caller;
create policy organizer on exchanges using (organizer_id = me());
create policy members on exchanges for select using (id in (select my_exchanges()));

grant select on exchange_members, exclusions to wishlist_caller;
create policy members on exchange_members using (exchange_id in (select my_exchanges()));
create policy organizer on exclusions
  using (exchange_id in (select id from exchanges where organizer_id = me()));

create trigger announce after update or delete on exchanges
  for each row execute function announce_row('exchange.changed', 'id');
create trigger announce after insert or update or delete on exchange_members
  for each row execute function announce_row('exchange.changed', 'exchange_id');

create function members_of(exchange uuid) returns uuid[] stable
return array(select profile_id from exchange_members where exchange_id = exchange);

create function require_exchange(exchange uuid, as_organizer boolean) returns void
language plpgsql stable security definer set search_path from current as $$
begin
  if not exists (select from exchange_members where exchange_id = exchange and profile_id = me()) then
    perform refuse('not_found');
  elsif as_organizer and not exists (select from exchanges where id = exchange and organizer_id = me()) then
    perform refuse('organizer_only');
  end if;
end $$;

create function require_state(exchange uuid, allowed exchange_state[]) returns void language sql stable as $$
  select refuse(case state
    when 'open' then 'exchange_not_drawn' when 'drawn' then 'exchange_drawn' else 'exchange_closed' end)
  from exchanges where id = exchange and state <> all (allowed);
$$;

-- Every change to an exchange starts here, so that two never overlap.
create function hold_exchange(exchange uuid, as_organizer boolean, allowed exchange_state[]) returns void
language sql security definer set search_path from current as $$
  select hold(exchange);
  select require_exchange(exchange, as_organizer);
  select require_state(exchange, allowed);
$$;

create function seat_organizer() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refuse_past_limit(count(*), {{LIMITS.exchangesPerOrganizer}}, 'exchanges running', 'Close or delete')
  from exchanges where organizer_id = me() and state <> 'closed';
  insert into exchange_members (exchange_id, profile_id, display_name)
  select new.id, id, display_name from profiles where id = new.organizer_id;
  return null;
end $$;
create trigger seat_organizer after insert on exchanges
  for each row execute function seat_organizer();

create function tell_of_new_terms() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  changes text[] := changed_fields('{budget,date}', array[
    (new.budget, new.currency) <> (old.budget, old.currency),
    new.exchange_date is distinct from old.exchange_date
  ]);
begin
  if changes <> '{}' then
    perform tell_of_exchange(array_remove(members_of(new.id), me()), 'exchange_changed', new.id, changes);
    -- The budget shows on the list that each giver drew.
    perform announce('list.changed', list_id, null, true, profile_id) from drawn_lists where exchange_id = new.id;
  end if;
  return null;
end $$;
create trigger tell_members after update of budget, currency, exchange_date on exchanges
  for each row execute function tell_of_new_terms();

create function join_exchange(exchange uuid) returns void language plpgsql as $$
begin
  if me() = any (members_of(exchange)) then
    return;
  end if;
  perform require_state(exchange, '{open}');
  if cardinality(members_of(exchange)) >= {{LIMITS.membersPerExchange}} then
    perform refuse('group_full');
  end if;
  insert into exchange_members (exchange_id, profile_id, display_name)
  select exchange, id, display_name from profiles where id = me();
end $$;

-- The caller leaves, or removes someone. Their exclusions wait for their return.
create function remove_exchange_member(exchange uuid, member uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold_exchange(exchange, member <> me(), '{open}');
  if exists (select from exchanges where id = exchange and organizer_id = member) then
    perform refuse('organizer_cannot_leave');
  end if;
  delete from exchange_members where exchange_id = exchange and profile_id = member;
  if not found then
    perform refuse('not_found');
  end if;
  perform bar_codes_if_removed(exchange, member);
end $$;

-- Replaces the exclusions among today's members.
create function set_exclusions(exchange uuid, givers uuid[], receivers uuid[]) returns void
language plpgsql security definer set search_path from current as $$
declare
  absent uuid[];
begin
  perform hold_exchange(exchange, true, '{open}');
  if exists (select unnest(givers || receivers) except select unnest(members_of(exchange))) then
    perform refuse('not_a_member');
  end if;
  absent := array(
    select unnest(array[giver_id, receiver_id]) from exclusions where exchange_id = exchange
    except select unnest(members_of(exchange))
  );
  delete from exclusions where exchange_id = exchange and giver_id <> all (absent) and receiver_id <> all (absent);
  insert into exclusions select exchange, * from unnest(givers, receivers);
  perform announce('exchange.changed', exchange, only_for => me());
end $$;

create function discard_exchange(exchange uuid) returns void language plpgsql as $$
begin
  perform undo_draw(exchange) from exchanges where id = exchange and state = 'drawn';
  delete from notifications where exchange_id = exchange;
  perform tell_of_exchange(array_remove(members_of(exchange), me()), 'exchange_deleted', exchange);
  delete from exclusions where exchange_id = exchange;
  delete from exchanges where id = exchange;
end $$;

create function delete_exchange(exchange uuid) returns void
language sql security definer set search_path from current as $$
  select hold_exchange(exchange, true, '{open,closed}');
  select discard_exchange(exchange);
$$;

grant execute on function my_exchanges, require_exchange, hold_exchange to wishlist_caller;
grant execute on function remove_exchange_member, set_exclusions, delete_exchange to wishlist_session;
