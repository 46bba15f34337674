-- Wishes, suggestions and their images.

-- Claims with the person behind each alias. Callers cannot read it.
create view claimants as
  select c.id as claim_id, c.list_id, c.item_id, c.status, c.is_cleared, c.updated_at,
    coalesce(a.profile_id, c.giver_id) as profile_id
  from claims c
  left join aliases a on c.is_secret and a.id = c.giver_id;

-- Those who have cleared their claim are done with the item.
create function claimants_of(item uuid) returns uuid[] stable
return array(select profile_id from claimants where item_id = item and not is_cleared);

-- A removed item stays in sight for its claimants, unless the gift had arrived.
create function shows_after_removal(item uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return me() = any (claimants_of(item)) and not (select is_received from items where id = item);
end $$;

-- Readable by column, as lists are. No grant covers is_suggestion, list_id or
-- created_by once a row exists, and none allows a delete.
alter table items alter created_by set default me();
grant select (
    id, list_id, created_by, is_secret, is_suggestion, sort, deleted_at, json_fields,
    title, url, price, currency, quantity, priority, note, image_id, is_received, is_past
  ),
  insert (list_id, title, url, price, currency, quantity, priority, note),
  update (title, url, price, currency, quantity, priority, note, image_id, sort, is_received)
  on items to wishlist_caller;
create policy viewers on items for select using (case
  when list_id in (select my_lists('give')) then deleted_at is null or shows_after_removal(id)
  else not is_suggestion and deleted_at is null and list_id in (select my_lists('edit'))
end);
create policy authors on items for insert with check (case
  when is_suggestion then list_id in (select my_lists('give'))
  else list_id in (select my_lists('edit'))
end);
create policy editors on items for update using (deleted_at is null and case
  when is_suggestion then is_mine(created_by, is_secret) and list_id in (select my_lists('give'))
  else list_id in (select my_lists('edit'))
end);

-- The order of refusals for an item: a hidden one is an unknown one. Null if the need is met.
create function item_refusal(item uuid, the_need need) returns text
language plpgsql stable security definer set search_path from current as $$
declare
  it record;
  access list_access;
begin
  select list_id, is_suggestion, created_by, is_secret, deleted_at is not null as is_removed
  into it from items where id = item;
  access := my_access(it.list_id);
  if access.list_id is null or (access.is_blind and (it.is_suggestion or it.is_removed))
    or (it.is_removed and not shows_after_removal(item))
  then
    return 'not_found';
  elsif the_need <> 'edit' then
    return list_refusal(access, the_need);
  elsif not (case when it.is_suggestion then is_mine(it.created_by, it.is_secret) else access.can_edit end) then
    return 'author_only';
  end if;
  return case when it.is_removed then 'item_removed' end;
end $$;

create function require_item(item uuid, the_need need) returns void language plpgsql stable as $$
declare
  refusal text := item_refusal(item, the_need);
begin
  if refusal is not null then
    perform refuse(refusal);
  end if;
end $$;

-- Holds the item's list, and returns it.
create function hold_item(item uuid, the_need need) returns uuid
language plpgsql security definer set search_path from current as $$
declare
  list uuid := (select list_id from items where id = item);
begin
  perform hold(list);
  perform require_item(item, the_need);
  return list;
end $$;

-- Who uploaded a photo stays unreadable, since that would name a secret giver.
grant select (id, item_id, image, thumbnail), delete, insert (item_id, image, thumbnail)
  on item_images to wishlist_caller;
create policy viewers on item_images for select using (exists (select from items i where i.id = item_id));
create policy adding on item_images for insert with check (item_refusal(item_id, 'edit') is null);
create policy removing on item_images for delete using (item_refusal(item_id, 'edit') is null);

create function item_json_fields(item items) returns text stable
return (
  select left(substr(row_to_json(fields)::text, 2), -1) from (
    select item.id, item.list_id as "listId", item.title, item.url, item.price::text,
      item.currency, item.quantity, item.priority, item.note, item.sort, item.is_received as "isReceived",
      '/images/' || item.image_id as "imageUrl",
      '/images/' || item.image_id || '/thumbnail' as "thumbnailUrl"
  ) fields
);

-- The function may have changed. No trigger is in place yet, so this tells nobody.
update items set json_fields = item_json_fields(items) where json_fields <> item_json_fields(items);

create function prepare_item() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform hold(new.list_id);
  if tg_op = 'INSERT' then
    new.is_suggestion := (my_access(new.list_id)).can_edit is not true;
    if new.is_suggestion then
      new.is_secret := gives_in_secret(new.list_id);
      new.created_by := my_signature(new.list_id, new.is_secret);
    end if;
    select coalesce(max(sort), 0) + 1 into new.sort
    from items where list_id = new.list_id and is_suggestion = new.is_suggestion;
  end if;
  new.json_fields := item_json_fields(new);
  return new;
end $$;
create trigger prepare before insert or update on items
  for each row execute function prepare_item();

-- One item's event carries the item. For several, clients read the list again.
create function announce_items() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  batch record;
begin
  for batch in select list_id, is_suggestion, array_agg(id) as ids from written group by 1, 2 loop
    if cardinality(batch.ids) = 1 then
      perform announce('item.changed', batch.list_id, batch.ids[1], batch.is_suggestion);
    else
      perform announce('list.changed', batch.list_id, is_hidden => batch.is_suggestion);
    end if;
    if tg_op = 'INSERT' then
      perform tell_of_list(givers_of(batch.list_id), 'items_added', batch.list_id);
    end if;
  end loop;
  return null;
end $$;
create trigger announce_new after insert on items
  referencing new table as written for each statement execute function announce_items();
create trigger announce_changed after update on items
  referencing new table as written for each statement execute function announce_items();

create function tell_claimants() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  changes text[] := changed_fields('{title,url,price,quantity,note,image}', array[
    new.title <> old.title,
    new.url is distinct from old.url,
    new.price is distinct from old.price or (new.price is not null and new.currency <> old.currency),
    new.quantity <> old.quantity,
    new.note is distinct from old.note,
    new.image_id is distinct from old.image_id
  ]);
begin
  if new.is_received <> old.is_received then
    perform tell_of_receipt(new);
  end if;
  -- A gift that has arrived is no longer its giver's concern.
  if new.is_received then
    return null;
  elsif new.deleted_at is not null then
    perform tell_of_list(claimants_of(new.id), 'item_removed', new.list_id, new.id);
  elsif changes <> '{}' then
    perform tell_of_list(claimants_of(new.id), 'item_changed', new.list_id, new.id, changes);
  end if;
  return null;
end $$;
create trigger tell_claimants
  after update of title, url, price, currency, quantity, note, image_id, is_received, deleted_at on items
  for each row execute function tell_claimants();

-- A function, because the policies refuse an update that hides its own row.
create function remove_item(item uuid) returns void
language sql security definer set search_path from current as $$
  select hold_item(item, 'edit');
  update items set deleted_at = now(), image_id = null where id = item;
  delete from item_images where item_id = item;
$$;

grant execute on function shows_after_removal, item_refusal, require_item, hold_item to wishlist_caller;
grant execute on function remove_item to wishlist_session;
