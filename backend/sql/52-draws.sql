-- Linked lists and assignments, and the access that the two give together.

grant select on linked_lists, assignments to wishlist_caller;
create policy giver on assignments using (giver_id = me());
create policy own_or_receivers on linked_lists using (
  profile_id = me() or (
    (exchange_id, profile_id) in (select exchange_id, receiver_id from assignments)
    and exchange_id in (select id from exchanges where state = 'drawn')
    and list_id in (select my_lists('see'))
  )
);

-- Every member may know who has linked a list, and not which.
create function members_with_list(exchange uuid) returns setof uuid
language sql stable security definer set search_path from current as $$
  select profile_id from linked_lists where exchange_id = exchange and exchange in (select my_exchanges());
$$;

-- Whether the caller's receiver linked a list that is, or was, also the caller's own.
create function shares_drawn_list(exchange uuid) returns boolean
language sql stable security definer set search_path from current as $$
  select exists (
    select from assignments a
    join linked_lists l on l.exchange_id = a.exchange_id and l.profile_id = a.receiver_id
    where a.giver_id = me() and a.exchange_id = exchange and (
      (my_access(l.list_id)).is_blind
      or exists (select from list_bars b where b.list_id = l.list_id and b.profile_id = me() and b.is_for_good)
    )
  );
$$;

-- A giver's list says whether it is linked, and the event also ends the
-- subscriptions of whoever has just lost it.
create function announce_linked(list uuid, giver uuid) returns void language sql as $$
  select announce('list.changed', list, is_hidden => true), announce('access.changed', giver);
$$;

-- Called when a draw no longer opens the list to a giver. True if that cost them a claim.
create function strand_giver(list uuid, giver uuid) returns boolean language plpgsql as $$
declare
  has_lost boolean;
begin
  if exists (select from list_access where list_id = list and profile_id = giver) then
    return false;
  end if;
  has_lost := lose_claims(list, array(select id from aliases where list_id = list and profile_id = giver and not is_kept));
  delete from notifications where list_id = list and profile_id = giver
    and not exists (select from claimants where list_id = list and profile_id = giver);
  return has_lost;
end $$;

create function after_linking() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  link linked_lists := coalesce(new, old);
  giver uuid := (
    select giver_id from assignments a join exchanges e on e.id = a.exchange_id and e.state = 'drawn'
    where a.exchange_id = link.exchange_id and a.receiver_id = link.profile_id
  );
begin
  perform announce('exchange.changed', link.exchange_id);
  if giver is null then
    return null;
  end if;
  perform announce_linked(link.list_id, giver);
  if tg_op = 'INSERT' then
    perform tell_of_exchange(array[giver], 'assignee_linked', link.exchange_id);
    return null;
  end if;
  delete from notifications where profile_id = giver and kind = 'assignee_linked' and subject_id = link.exchange_id;
  if exists (select from lists where id = link.list_id) and strand_giver(link.list_id, giver) then
    perform tell_of_list(array[giver], 'claims_lost', link.list_id, drawn_in => link.exchange_id);
  end if;
  return null;
end $$;
create trigger after_linking after insert or delete on linked_lists
  for each row execute function after_linking();

-- Null takes the link away.
create function link_list(exchange uuid, list uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  previous uuid;
begin
  perform hold_exchange(exchange, false, '{open,drawn}');
  select list_id into previous from linked_lists where exchange_id = exchange and profile_id = me();
  perform hold_all(array[previous, list]);
  if list is not null and require_list(list, 'edit') = 'keeper' then
    perform refuse('kept_list');
  end if;
  delete from linked_lists where exchange_id = exchange and profile_id = me() and list_id is distinct from list;
  insert into linked_lists select exchange, me(), list where list is not null on conflict do nothing;
end $$;

-- Each linked list with whoever drew the member who linked it.
create type drawn_link as (list uuid, giver uuid);
create function drawn_links(exchange uuid) returns setof drawn_link stable
begin atomic
  select l.list_id, a.giver_id from linked_lists l
  join assignments a on a.exchange_id = l.exchange_id and a.receiver_id = l.profile_id
  where l.exchange_id = exchange;
end;

-- The organizer writes every assignment here and can read back only their own.
create function save_draw(exchange uuid, givers uuid[], receivers uuid[]) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold_exchange(exchange, true, '{open}');
  insert into assignments (exchange_id, giver_id, receiver_id)
  select exchange, * from unnest(givers, receivers);
  update exchanges set state = 'drawn', drawn_at = now() where id = exchange;
  perform announce_linked(list, giver) from drawn_links(exchange);
  perform tell_of_exchange(members_of(exchange), 'exchange_drawn', exchange);
end $$;

-- Moves a drawn exchange to a state that opens no list.
create function end_draw(exchange uuid, next_state exchange_state) returns void language plpgsql as $$
declare
  lists uuid[] := array(select list from drawn_links(exchange));
begin
  perform hold_all(lists);
  update exchanges set state = next_state, drawn_at = case when next_state = 'closed' then drawn_at end
  where id = exchange;
  -- For every member, since an alias that only the assigned giver kept would set them apart.
  update aliases a set is_kept = true
  where next_state = 'closed' and list_id = any (lists)
    and exists (select from exchange_members m where m.exchange_id = exchange and m.profile_id = a.profile_id);
  perform strand_giver(list, giver), announce_linked(list, giver) from drawn_links(exchange);
end $$;

-- Leaves no trace of who drew whom.
create function undo_draw(exchange uuid) returns void language sql as $$
  select end_draw(exchange, 'open');
  delete from notifications
  where profile_id = any (members_of(exchange)) and (
    drawn_in = exchange
    or (exchange_id = exchange and kind in ('exchange_drawn', 'assignee_linked', 'assignee_deleted', 'nudge'))
  );
  delete from assignments where exchange_id = exchange;
  delete from exchange_members where exchange_id = exchange and display_name is null;
  select announce('access.changed', member) from unnest(members_of(exchange)) as member;
$$;

create function reset_draw(exchange uuid) returns void
language sql security definer set search_path from current as $$
  select hold_exchange(exchange, true, '{drawn}');
  select undo_draw(exchange);
  select tell_of_exchange(members_of(exchange), 'exchange_reset', exchange);
$$;

create function close_exchange(exchange uuid) returns void
language sql security definer set search_path from current as $$
  select hold_exchange(exchange, true, '{drawn}');
  select end_draw(exchange, 'closed');
$$;

create function nudge_receiver(exchange uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  mine assignments;
begin
  perform hold_exchange(exchange, false, '{drawn}');
  select * into mine from assignments where exchange_id = exchange and giver_id = me();
  if mine.receiver_id in (select members_with_list(exchange)) then
    perform refuse('nothing_to_nudge');
  elsif mine.nudged_at > now() - interval '1 day' then
    perform refuse('already_nudged');
  end if;
  update assignments set nudged_at = now() where exchange_id = exchange and giver_id = me();
  perform tell_of_exchange(array[mine.receiver_id], 'nudge', exchange);
end $$;

grant execute on function members_with_list, shares_drawn_list, save_draw, reset_draw, close_exchange
  to wishlist_caller;
grant execute on function link_list, nudge_receiver to wishlist_session;
