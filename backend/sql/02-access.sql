-- Who sees what. A table with no grant here is reached through functions only.

-- The one definition of access to a list: its roster, and whoever drew its
-- owner in an exchange to which it is linked. Callers cannot read it.
create view list_access as
  select list_id, profile_id, role, null::uuid as exchange_id
  from list_members
  union all
  select l.list_id, a.giver_id, 'participant', a.exchange_id
  from assignments a
  join exchanges e on e.id = a.exchange_id and e.state = 'drawn'
  join linked_lists l on l.exchange_id = a.exchange_id and l.profile_id = a.receiver_id;

-- Policies test membership of these sets, so each runs once per query.

create function my_access()
returns table (list_id uuid, role list_role, exchange_id uuid)
language plpgsql stable security definer set search_path from current rows 10 as $$
begin
  return query select a.list_id, a.role, a.exchange_id from list_access a where a.profile_id = me();
end $$;

create function my_giving_lists() returns setof uuid stable
begin atomic
  select list_id from my_access() where role = 'participant';
end;

create function my_exchanges() returns setof uuid
language plpgsql stable security definer set search_path from current rows 10 as $$
begin
  return query select exchange_id from exchange_members where profile_id = me();
end $$;

create function is_my_alias(author uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return exists (select from aliases where id = author and profile_id = me());
end $$;

create function is_mine(author uuid, is_secret boolean) returns boolean stable
return case when is_secret then is_my_alias(author) else author = me() end;

alter table lists alter owner_id set default me();
alter table items alter created_by set default me();
alter table comments alter author_id set default me();
alter table chat_messages alter author_id set default me();
alter table exchanges alter organizer_id set default me();
alter table invites alter created_by set default me();

grant execute on function my_access, my_giving_lists, my_exchanges, is_my_alias, is_mine
  to wishlist_caller;

-- Accounts

grant select, update (is_read) on notifications to wishlist_caller;
create policy own on notifications using (profile_id = me());

-- Lists

-- Lists and items are readable by column, which leaves out the system columns.
-- A giver's foreign key locks the row that it names, and xmax would show that.
grant select (id, owner_id, title, occasion, event_date, note, created_at, updated_at),
  delete, insert (title, occasion, event_date, note),
  update (title, occasion, event_date, note, updated_at) on lists to wishlist_caller;
create policy owner on lists using (owner_id = me());
create policy givers on lists for select using (id in (select * from my_giving_lists()));

grant select, delete on list_members to wishlist_caller;
create policy roster on list_members for select
  using (list_id in (select list_id from my_access()));
create policy leaving on list_members for delete using (
  role = 'participant'
  and (profile_id = me() or list_id in (select list_id from my_access() where role = 'owner'))
);

-- No grant covers is_suggestion, list_id or created_by once a row exists, and
-- none allows a delete.
grant select (
    id, list_id, created_by, is_secret, is_suggestion, sort, deleted_at, json_fields,
    title, url, price, currency, quantity, priority, note, image_id
  ),
  insert (list_id, title, url, price, currency, quantity, priority, note),
  update (title, url, price, currency, quantity, priority, note, image_id, sort)
  on items to wishlist_caller;
create policy owner on items
  using (created_by = (select me()) and not is_suggestion and deleted_at is null);
create policy givers on items for select using (
  list_id in (select * from my_giving_lists())
  and (
    deleted_at is null
    or exists (select from claims c where c.item_id = items.id and is_mine(c.giver_id, c.is_secret))
  )
);
create policy suggesting on items for insert
  with check (is_suggestion and list_id in (select * from my_giving_lists()));
create policy suggester on items for update using (
  is_suggestion and deleted_at is null and is_mine(created_by, is_secret)
  and list_id in (select * from my_giving_lists())
);

grant select, delete, insert (item_id, image, thumbnail) on item_images to wishlist_caller;
create policy viewers on item_images for select
  using (exists (select from items i where i.id = item_id));
create policy author on item_images
  using (exists (select from items i where i.id = item_id and is_mine(i.created_by, i.is_secret)));

-- Hidden from the owner. Claims are written by functions only.

grant select on claims, claim_history, aliases to wishlist_caller;
create policy givers on claims using (list_id in (select * from my_giving_lists()));
create policy givers on claim_history using (list_id in (select * from my_giving_lists()));
create policy own on aliases using (profile_id = me());

grant select, insert (item_id, list_id, body) on comments to wishlist_caller;
create policy givers on comments using (
  list_id in (select * from my_giving_lists())
  and exists (select from items i where i.id = item_id and i.list_id = comments.list_id)
);

grant select, insert (list_id, body) on chat_messages to wishlist_caller;
create policy givers on chat_messages using (list_id in (select * from my_giving_lists()));

-- Exchanges

grant select, insert (name, budget, currency, exchange_date),
  update (name, budget, currency, exchange_date) on exchanges to wishlist_caller;
create policy organizer on exchanges using (organizer_id = me());
create policy members on exchanges for select using (id in (select my_exchanges()));

grant select on exchange_members, linked_lists, exclusions, assignments to wishlist_caller;
create policy members on exchange_members using (exchange_id in (select my_exchanges()));
create policy own_or_receivers on linked_lists using (
  profile_id = me() or (list_id, exchange_id) in (select list_id, exchange_id from my_access())
);
create policy organizer on exclusions
  using (exchange_id in (select id from exchanges where organizer_id = me()));
create policy giver on assignments using (giver_id = me());

-- Invites

grant select, insert (code, target_type, target_id, expires_at), update (revoked)
  on invites to wishlist_caller;
create policy maker on invites using (created_by = me()) with check (
  case target_type
    when 'list' then exists (select from lists l where l.id = target_id and l.owner_id = me())
    else exists (select from exchanges e where e.id = target_id and e.organizer_id = me())
  end
);
