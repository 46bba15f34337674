-- Who has a list, and under which name they write on it. Each feature's file
-- has its own grants and policies. A table with no grant is reached through functions only.

-- The lists that a draw opens to a giver, unless they are for that giver.
create view drawn_lists as
  select l.list_id, a.giver_id as profile_id, a.exchange_id
  from assignments a
  join exchanges e on e.id = a.exchange_id and e.state = 'drawn'
  join linked_lists l on l.exchange_id = a.exchange_id and l.profile_id = a.receiver_id
  where not exists (
    select from list_bars b where b.list_id = l.list_id and b.profile_id = a.giver_id and b.is_for_good
  );

create view access_by_seat as
  select list_id, profile_id, role, role <> 'participant' as can_edit, role = 'owner' as is_blind,
    is_maker, true as is_on_roster
  from list_members;

-- A seat wins over a draw, so an owner who draws their own list stays blind.
create view access_by_draw as
  select distinct list_id, profile_id, 'participant'::list_role as role, false as can_edit, false as is_blind,
    false as is_maker, false as is_on_roster
  from drawn_lists d
  where not exists (select from list_members m where m.list_id = d.list_id and m.profile_id = d.profile_id);

-- The one definition of access, with one row per person and list. Starting up the
-- second half takes twice as long as reading the first, so my_lists() and my_access() do so only if needed.
create view list_access as select * from access_by_seat union all select * from access_by_draw;

create type need as enum ('see', 'give', 'edit', 'make');

-- The order of refusals: 404 for a list that the person lacks, then 403. Null if the need is met.
create function list_refusal(access list_access, the_need need) returns text immutable
return case
  when access.list_id is null then 'not_found'
  when the_need = 'give' and access.is_blind then 'givers_only'
  when the_need in ('edit', 'make') and not access.can_edit then 'owner_only'
  when the_need = 'make' and not access.is_maker then 'maker_only'
end;

-- Policies test membership of this set, so it runs once per query and not per row.
create function my_lists(the_need need) returns setof uuid
language plpgsql stable security definer set search_path from current rows 10 as $$
begin
  return query select list_id from access_by_seat a
  where profile_id = me() and list_refusal(row(a.*), the_need) is null;
  if exists (select from assignments where giver_id = me()) then
    return query select list_id from access_by_draw a
    where profile_id = me() and list_refusal(row(a.*), the_need) is null;
  end if;
end $$;

-- All null when the caller lacks the list.
create function my_access(list uuid) returns list_access
language plpgsql stable security definer set search_path from current as $$
declare
  access list_access;
begin
  select * into access from access_by_seat where list_id = list and profile_id = me();
  if not found then
    select * into access from access_by_draw where list_id = list and profile_id = me();
  end if;
  return access;
end $$;

create function my_access_json() returns text
language sql stable security definer set search_path from current as $$
  select coalesce(json_agg(json_build_object('listId', list_id, 'role', role) order by created_at, title), '[]')::text
  from list_access join lists on id = list_id where profile_id = me();
$$;

create function require_list(list uuid, the_need need) returns list_role language plpgsql stable as $$
declare
  access list_access := my_access(list);
  refusal text := list_refusal(access, the_need);
begin
  if refusal is not null then
    perform refuse(refusal);
  end if;
  return access.role;
end $$;

-- Locks first, so that the answer still holds when the write lands.
create function hold_list(list uuid, the_need need) returns list_role
language plpgsql security definer set search_path from current as $$
begin
  perform hold(list);
  return require_list(list, the_need);
end $$;

create function givers_of(list uuid) returns uuid[] stable
return array(select profile_id from list_access where list_id = list and not is_blind);

-- Names

grant select on aliases to wishlist_caller;
create policy own on aliases using (profile_id = me());

create function is_my_alias(author uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return exists (select from aliases where id = author and profile_id = me());
end $$;

create function is_mine(author uuid, is_secret boolean) returns boolean stable
return case when is_secret then is_my_alias(author) else author = me() end;

create function author_ids(person uuid) returns uuid[] stable
return person || array(select id from aliases where profile_id = person);

-- Every member of a drawn exchange gives in secret on its linked lists. A mask
-- that only the assigned giver wore would tell who that is.
create function gives_in_secret(list uuid) returns boolean stable
return exists (
  select from linked_lists l
  join exchanges e on e.id = l.exchange_id and e.state = 'drawn'
  join exchange_members m on m.exchange_id = l.exchange_id and m.profile_id = me()
  where l.list_id = list
);

-- The id under which the caller writes on a list: their own, or an alias.
create function my_signature(list uuid, is_secret boolean) returns uuid language plpgsql as $$
declare
  author uuid;
begin
  if not is_secret then
    return me();
  end if;
  select id into author from aliases where list_id = list and profile_id = me() and not is_kept;
  if not found then
    insert into aliases (list_id, profile_id) values (list, me()) returning id into author;
  end if;
  return author;
end $$;

-- roster_name is null for an author who is no longer on the roster.
create function person_json(author uuid, is_secret boolean, roster_name text) returns text stable
return case
  when is_secret then '{"id":null,"displayName":"{{SECRET_GIVER}}"}'
  when roster_name is null then '{"id":null,"displayName":"{{FORMER_MEMBER}}"}'
  else '{"id":"' || author::text || '","displayName":' || to_json(roster_name)::text || '}'
end;

-- The members that name a row's author: `"<key>":{...},"isMine":...`.
create function byline_json(key text, author uuid, is_secret boolean, roster_name text)
returns text stable
return '"' || key || '":' || person_json(author, is_secret, roster_name)
  || case when is_mine(author, is_secret) then ',"isMine":true' else ',"isMine":false' end;

-- The limit makes this one index lookup per row, however long the roster is.
create function on_roster(list uuid, author uuid) returns table (display_name text) stable
begin atomic
  select display_name from list_members where list_id = list and profile_id = author limit 1;
end;

-- A member that is there only when it is true.
create function flag_json(key text, is_set boolean) returns text immutable
return case when is_set then ',"' || key || '":true' else '' end;

grant execute on function list_refusal, my_lists, my_access, require_list, hold_list, is_my_alias,
  is_mine, person_json, byline_json, on_roster, flag_json to wishlist_caller;
grant execute on function my_access_json to wishlist_session;
