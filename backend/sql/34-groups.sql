-- A group's members are ordinary participants on each list that is shared with
-- it. Triggers keep those seats in step, under the locks that the functions take.

create function my_groups() returns setof uuid
language plpgsql stable security definer set search_path from current rows 10 as $$
begin
  return query select group_id from group_members where profile_id = me();
end $$;

alter table groups alter founder_id set default me();
grant select, insert (name), update (name) on groups to wishlist_caller;
create policy founder on groups using (founder_id = me());
create policy members on groups for select using (id in (select my_groups()));

grant select on group_members, list_groups to wishlist_caller;
create policy members on group_members using (group_id in (select my_groups()));
create policy members on list_groups
  using (group_id in (select my_groups()) and list_id in (select my_lists('see')));

create trigger announce after update or delete on groups
  for each row execute function announce_row('group.changed', 'id');
create trigger announce after insert or update or delete on group_members
  for each row execute function announce_row('group.changed', 'group_id');
create trigger announce_access after insert or delete on group_members
  for each row execute function announce_row('access.changed', 'profile_id');
create trigger announce after insert or delete on list_groups
  for each row execute function announce_row('group.changed', 'group_id');
create trigger announce_list after insert or delete on list_groups
  for each row execute function announce_row('list.changed', 'list_id');

create function require_group(the_group uuid, as_founder boolean) returns void
language plpgsql stable security definer set search_path from current as $$
begin
  if not exists (select from group_members where group_id = the_group and profile_id = me()) then
    perform refuse('not_found');
  elsif as_founder and not exists (select from groups where id = the_group and founder_id = me()) then
    perform refuse('founder_only');
  end if;
end $$;

create function hold_group(the_group uuid, as_founder boolean) returns void
language sql security definer set search_path from current as $$
  select hold(the_group);
  select require_group(the_group, as_founder);
$$;

create function lists_of(the_group uuid) returns uuid[] stable
return array(select list_id from list_groups where group_id = the_group);

create function people_in(the_group uuid) returns uuid[] stable
return array(select profile_id from group_members where group_id = the_group);

-- A list stays shared with a group only while one of its owners or keepers is in it.
create function has_holder_in(list uuid, the_group uuid) returns boolean stable
return exists (
  select from list_members m
  join group_members g on g.group_id = the_group and g.profile_id = m.profile_id
  where m.list_id = list and m.held_since is not null
);

-- Seats

create function seat_through(the_group uuid, list uuid, people uuid[]) returns void language plpgsql as $$
declare
  newcomers uuid[];
begin
  with seated as (
    insert into list_members (list_id, profile_id, display_name, role, is_direct, joined_at)
    select list, g.profile_id, g.display_name, 'participant', false, now()
    from group_members g
    where g.group_id = the_group and g.profile_id = any (people)
      and not exists (select from list_bars b where b.list_id = list and b.profile_id = g.profile_id)
    on conflict (list_id, profile_id) do nothing
    returning profile_id
  )
  select array(select profile_id from seated) into newcomers;
  perform tell_of_list(newcomers, 'list_shared', list);
end $$;

create function drop_groupless_seats(list uuid, people uuid[]) returns void language plpgsql as $$
begin
  delete from list_members m
  where m.list_id = list and m.profile_id = any (people) and not m.is_direct and not exists (
    select from list_groups s join group_members g using (group_id)
    where s.list_id = list and g.profile_id = m.profile_id
  );
end $$;

create function after_sharing() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if tg_op = 'INSERT' then
    perform seat_through(new.group_id, new.list_id, people_in(new.group_id));
  else
    perform drop_groupless_seats(old.list_id, people_in(old.group_id));
  end if;
  return null;
end $$;
create trigger keep_seats after insert or delete on list_groups
  for each row execute function after_sharing();

create function after_regrouping() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if tg_op = 'INSERT' then
    perform seat_through(new.group_id, list, array[new.profile_id]) from unnest(lists_of(new.group_id)) as list;
  elsif exists (select from groups where id = old.group_id) then
    perform drop_groupless_seats(list, array[old.profile_id]) from unnest(lists_of(old.group_id)) as list;
    delete from list_groups where group_id = old.group_id and not has_holder_in(list_id, group_id);
  end if;
  return null;
end $$;
create trigger keep_seats after insert or delete on group_members
  for each row execute function after_regrouping();

-- Members

create function seat_founder() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refuse_past_limit(count(*), {{LIMITS.groupsPerFounder}}, 'groups') from groups where founder_id = me();
  insert into group_members (group_id, profile_id, display_name)
  select new.id, id, display_name from profiles where id = new.founder_id;
  return null;
end $$;
create trigger seat_founder after insert on groups for each row execute function seat_founder();

-- The kept lists that may be for someone who is about to join.
create function kept_lists_of(the_group uuid) returns table (id uuid, for_name text) stable
begin atomic
  select l.id, l.for_name from list_groups s join lists l on l.id = s.list_id
  where s.group_id = the_group and l.for_name is not null and l.id not in (select my_lists('edit'))
  order by l.for_name, l.created_at;
end;

create function join_group(the_group uuid, skipped uuid[]) returns void language plpgsql as $$
begin
  perform hold_all(lists_of(the_group));
  skipped := array(select id from kept_lists_of(the_group) where id = any (skipped));
  perform bar_from_list(list, me(), true) from unnest(skipped) as list;
  delete from list_members where list_id = any (skipped) and profile_id = me();

  if me() = any (people_in(the_group)) then
    return;
  elsif cardinality(people_in(the_group)) >= {{LIMITS.membersPerGroup}} then
    perform refuse('group_full');
  end if;
  insert into group_members (group_id, profile_id, display_name)
  select the_group, id, display_name from profiles where id = me();
end $$;

-- The caller leaves, or removes someone.
create function remove_group_member(the_group uuid, member uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold_group(the_group, member <> me());
  if exists (select from groups where id = the_group and founder_id = member) then
    perform refuse('founder_cannot_leave');
  end if;
  perform hold_all(lists_of(the_group));
  delete from group_members where group_id = the_group and profile_id = member;
  if not found then
    perform refuse('not_found');
  end if;
  perform bar_codes_if_removed(the_group, member);
end $$;

-- Its seats become ordinary ones, so no claim is lost.
create function delete_group(the_group uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold_group(the_group, true);
  perform hold_all(lists_of(the_group));
  update list_members m set is_direct = true
  where m.list_id = any (lists_of(the_group)) and not m.is_direct
    and exists (select from group_members g where g.group_id = the_group and g.profile_id = m.profile_id);
  delete from groups where id = the_group;
end $$;

-- Sharing

create function share_list(list uuid, the_group uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold(the_group);
  perform hold_list(list, 'edit');
  perform require_group(the_group, false);
  if list = any (lists_of(the_group)) then
    return;
  end if;
  perform refuse_past_limit(cardinality(lists_of(the_group)) + 1, {{LIMITS.listsPerGroup}}, 'lists in a group', 'Unshare');
  perform refuse_past_limit(count(*) + 1, {{LIMITS.groupsPerList}}, 'groups on a list') from list_groups where list_id = list;
  insert into list_groups values (list, the_group);
end $$;

-- Any of its owners or keepers may, also one who is not in the group.
create function unshare_list(list uuid, the_group uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform hold_list(list, 'edit');
  delete from list_groups where list_id = list and group_id = the_group;
  if not found then
    perform require_group(the_group, false);
  end if;
end $$;

create function list_groups_json(list uuid) returns text
language sql stable security definer set search_path from current as $$
  select require_list(list, 'edit');
  select coalesce(json_agg(json_build_object(
    'id', id, 'name', name, 'memberCount', cardinality(people_in(id)),
    'isShared', exists (select from list_groups where list_id = list and group_id = id)
  ) order by name, (select min(joined_at) from group_members where group_id = id)), '[]')::text
  from groups where id in (select my_groups() union select group_id from list_groups where list_id = list);
$$;

grant execute on function my_groups, require_group, hold_group to wishlist_caller;
grant execute on function remove_group_member, delete_group, share_list, unshare_list, list_groups_json
  to wishlist_session;
