-- An owner's write that affects givers does so in a trigger or a definer
-- function, so that the request never learns whether there was anything to affect.

-- Lists are readable by column, which leaves out the system columns. A giver's
-- foreign key locks the row that it names, and xmax would show that.
grant select (id, title, occasion, event_date, note, for_name, created_at, updated_at),
  update (title, occasion, event_date, note, updated_at), delete on lists to wishlist_caller;
create policy viewers on lists for select using (id in (select my_lists('see')));
create policy editors on lists for update using (id in (select my_lists('edit')));
create policy maker on lists for delete using (id in (select my_lists('make')));

create trigger announce after update or delete on lists
  for each row execute function announce_row('list.changed', 'id');

create function create_list(
  title text, occasion occasion, event_date date, note text, for_name text
) returns uuid language plpgsql security definer set search_path from current as $$
declare
  list uuid;
begin
  perform hold_account();
  perform refuse_past_limit(count(*) + 1, {{LIMITS.listsPerOwner}}, 'lists') from my_lists('make');
  insert into lists (title, occasion, event_date, note, for_name)
  values (title, occasion, event_date, note, for_name) returning id into list;
  insert into list_members (list_id, profile_id, display_name, role, is_maker, held_since)
  select list, id, display_name, holder_role(for_name), true, clock_timestamp() from profiles where id = me();
  return list;
end $$;
grant execute on function create_list to wishlist_caller;

-- A list has owners or keepers, never both.
create function holder_role(for_name text) returns list_role immutable
return case when for_name is null then 'owner'::list_role else 'keeper' end;

create function before_list_deletion() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform hold(old.id);
  delete from notifications where list_id = old.id;
  perform tell_of_list(array(select profile_id from claimants where list_id = old.id), 'list_deleted', old.id);
  return old;
end $$;
create trigger tell_claimants before delete on lists
  for each row execute function before_list_deletion();

-- The members that every reply about a list starts with.
create view list_heads with (security_invoker) as
  select l.id, l.event_date, l.note, l.created_at, concat(
    '"id":"', l.id, '","title":', to_json(l.title), ',"occasion":"', l.occasion,
    '","eventDate":', coalesce(to_json(l.event_date), 'null'),
    ',"forName":', coalesce(to_json(l.for_name), 'null'),
    ',"owner":', holders.people[1], ',"holders":[', array_to_string(holders.people, ','), ']'
  ) as json_fields
  from lists l, lateral (
    -- The maker has held it longest.
    select array(
      select person_json(profile_id, false, display_name)
      from list_members where list_id = l.id and held_since is not null order by held_since
    ) as people offset 0
  ) holders;
grant select on list_heads to wishlist_caller;
