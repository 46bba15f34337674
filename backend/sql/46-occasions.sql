-- The week before the day, and what follows it.

-- A wish was marked as received, or that was undone. Each entry replaces what the last one said.
create function tell_of_receipt(wish items) returns void language plpgsql as $$
begin
  delete from notifications
  where item_id = wish.id and kind in ('item_received', 'item_not_needed', 'item_wanted_again');
  perform tell_of_list(array_agg(profile_id), case
    when not wish.is_received then 'item_wanted_again'::notification_kind
    when status = 'purchased' then 'item_received'
    else 'item_not_needed'
  end, wish.list_id, wish.id)
  from claimants where item_id = wish.id group by status;
end $$;

-- The givers' side of "Next occasion". It returns nothing and touches no wish,
-- so which wishes stay follows the owner's ticks alone.
create function close_occasion(list uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  claim claims;
begin
  perform hold_list(list, 'edit');
  for claim in
    select c.* from claims c join items i on i.id = c.item_id
    where c.list_id = list and c.status = 'reserved' and not i.is_received order by c.position
  loop
    perform tell_of_list(array[profile_id], 'reservation_lapsed', list, claim.item_id)
    from claimants where claim_id = claim.id;
    perform end_claim(claim, 'reservation_lapsed');
  end loop;
  update claims set is_past = true where list_id = list and status = 'purchased' and not is_past;
  update items i set is_past = true
  where list_id = list and is_suggestion and not is_past and deleted_at is null
    and exists (select from claims where item_id = i.id);
  delete from notifications where list_id = list and kind = 'reminder';
end $$;
grant execute on function close_occasion to wishlist_caller;

-- Once per giver and date, in the last week. Someone who has only just reserved needs none yet.
create function remind_givers() returns void
language plpgsql security definer set search_path from current as $$
declare
  due record;
begin
  for due in
    select l.id, l.event_date, array_agg(distinct c.profile_id) as givers
    from lists l
    join claimants c on c.list_id = l.id and c.status = 'reserved' and c.updated_at < now() - interval '1 day'
    join items i on i.id = c.item_id and i.deleted_at is null and not i.is_received
    where l.event_date between current_date and current_date + 7 and not exists (
      select from reminders r where (r.list_id, r.profile_id, r.event_date) = (l.id, c.profile_id, l.event_date)
    )
    group by l.id order by l.id
    -- Each takes a lock until the end. The next round does the rest.
    limit 500
  loop
    perform hold(due.id);
    -- Read again under the lock: a giver may have become an owner meanwhile.
    with reminded as (
      insert into reminders
      select distinct due.id, profile_id, due.event_date from claimants
      where list_id = due.id and status = 'reserved' and profile_id = any (due.givers)
      on conflict do nothing returning profile_id
    )
    select array(select profile_id from reminded) into due.givers;
    perform tell_of_list(due.givers, 'reminder', due.id);
  end loop;
end $$;
grant execute on function remind_givers to wishlist_session;
