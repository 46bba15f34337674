-- Seats on a list. Functions take and give them, and triggers see to what follows.

grant select on list_members to wishlist_caller;
create policy roster on list_members using (list_id in (select my_lists('see')));

create trigger announce_join after insert on list_members
  for each row execute function announce_row('member.joined', 'list_id');
create trigger announce after update of display_name, role, is_maker or delete on list_members
  for each row execute function announce_row('list.changed', 'list_id');
create trigger announce_access after insert or update of role, is_maker or delete on list_members
  for each row execute function announce_row('access.changed', 'profile_id');

create function bar_from_list(list uuid, person uuid, for_good boolean) returns void language sql as $$
  insert into list_bars as bar values (list, person, for_good)
  on conflict (list_id, profile_id) do update set is_for_good = bar.is_for_good or for_good;
$$;

-- By the list's own code, which also lifts the bar that leaving set.
create function join_list(list uuid) returns void language plpgsql as $$
begin
  if exists (select from list_bars where list_id = list and profile_id = me() and is_for_good) then
    perform refuse('never_a_giver');
  end if;
  delete from list_bars where list_id = list and profile_id = me();
  insert into list_members as seat (list_id, profile_id, display_name, role)
  select list, id, display_name, 'participant' from profiles where id = me()
  on conflict (list_id, profile_id) do update set is_direct = true where not seat.is_direct;
  if found and (select count(*) from list_members where list_id = list and is_direct) > {{LIMITS.membersPerList}} then
    perform refuse('group_full');
  end if;
end $$;

-- The caller leaves, or removes someone.
create function remove_member(list uuid, member uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  seat list_members;
begin
  perform hold_list(list, case when member = me() then 'see'::need else 'edit' end);
  select * into seat from list_members where list_id = list and profile_id = member;
  if not found then
    perform refuse('not_found');
  elsif seat.role <> 'participant' and member <> me() then
    perform require_list(list, 'make');
  elsif seat.is_maker then
    perform refuse('owner_cannot_leave');
  end if;
  -- Whoever has owned a list is never a giver on it.
  perform bar_from_list(list, member, seat.role = 'owner');
  perform bar_codes_if_removed(list, member);
  delete from list_members where list_id = list and profile_id = member;
end $$;

create function after_losing_seat() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if not exists (select from lists where id = old.list_id) then
    return null;
  end if;
  delete from notifications where list_id = old.list_id and profile_id = old.profile_id;
  -- Also when a draw keeps the list open to them: claims that stayed would tell that it does.
  if lose_claims(old.list_id, author_ids(old.profile_id)) then
    perform tell_of_list(array[old.profile_id], 'claims_lost', old.list_id);
  end if;
  if old.role <> 'participant' then
    delete from linked_lists where list_id = old.list_id and profile_id = old.profile_id;
    delete from list_groups where list_id = old.list_id and not has_holder_in(list_id, group_id);
  end if;
  return null;
end $$;
create trigger after_losing after delete on list_members
  for each row execute function after_losing_seat();

create function promote_member(list uuid, member uuid, new_role list_role) returns void
language plpgsql security definer set search_path from current as $$
declare
  old_role list_role;
begin
  if hold_list(list, 'make') <> new_role then
    perform refuse('invalid_input', 'Your own list has owners, and a list for someone else has keepers.');
  end if;
  select role into old_role from list_members where list_id = list and profile_id = member;
  if not found then
    perform refuse('not_found');
  elsif old_role = new_role then
    return;
  end if;
  perform refuse_past_limit(count(*) + 1, {{LIMITS.holdersPerList}}, new_role || 's on a list')
  from list_members where list_id = list and held_since is not null;

  if new_role = 'owner' then
    perform forget_giving(list, member);
  end if;
  update list_members set role = new_role, held_since = clock_timestamp(), is_direct = true
  where list_id = list and profile_id = member;
  perform tell_of_list(array[member], ('made_' || new_role)::notification_kind, list);
end $$;

-- Leaves a new owner with nothing that depends on what they, or anyone, did as a giver.
create function forget_giving(list uuid, person uuid) returns void language plpgsql as $$
begin
  perform lose_claims(list, author_ids(person));
  delete from aliases where list_id = list and profile_id = person;
  delete from notifications where list_id = list and profile_id = person;
  perform announce('topics.changed', list, only_for => person);
end $$;

grant execute on function remove_member, promote_member to wishlist_session, wishlist_caller;
