-- What an account's new name, or its end, does to everything that it is part of.

create function before_renaming() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform hold_everything();
  return null;
end $$;
create trigger hold before update of display_name on profiles
  for each statement execute function before_renaming();

create function leave_all_exchanges() returns void language plpgsql as $$
declare
  joined exchanges;
begin
  for joined in select * from exchanges where id in (select my_exchanges()) loop
    if joined.organizer_id = me() then
      perform discard_exchange(joined.id);
    elsif joined.state = 'open' then
      delete from exchange_members where exchange_id = joined.id and profile_id = me();
    elsif joined.state = 'drawn' then
      -- The seat stays, since taking it out would break everyone's draw.
      perform tell_of_exchange(array[joined.organizer_id], 'member_deleted', joined.id);
      perform tell_of_exchange(array[giver_id], 'assignee_deleted', joined.id)
      from assignments where exchange_id = joined.id and receiver_id = me();
    end if;
  end loop;
end $$;

-- A list that is held jointly passes to its longest-standing other owner or keeper.
create function leave_all_lists() returns void language plpgsql as $$
declare
  made uuid[] := array(select my_lists('make'));
begin
  delete from lists l where id = any (made) and not exists (
    select from list_members where list_id = l.id and held_since is not null and not is_maker
  );
  delete from list_members where profile_id = me();
  update list_members m set is_maker = true
  where list_id = any (made) and profile_id = (
    select profile_id from list_members where list_id = m.list_id and held_since is not null order by held_since limit 1
  );
  perform lose_claims(list_id, array[id]) from aliases where profile_id = me();
end $$;

create function leave_all_groups() returns void language sql as $$
  delete from group_members where profile_id = me();
  delete from groups where founder_id = me() and people_in(id) = '{}';
  update groups g
  set founder_id = (select profile_id from group_members where group_id = g.id order by joined_at limit 1)
  where founder_id = me();
$$;

create function delete_account() returns void
language plpgsql security definer set search_path from current as $$
begin
  -- A request that renews its session holds that row before it takes any lock.
  delete from sessions where profile_id = me();
  perform hold_everything();
  perform leave_all_exchanges();
  perform leave_all_lists();
  perform leave_all_groups();
  delete from sign_in_codes where email_hash = (select hash_of(email) from profiles where id = me());
  delete from profiles where id = me();
end $$;
grant execute on function delete_account to wishlist_session;
