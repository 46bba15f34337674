-- An owner's write that affects givers does so in a trigger, so that the
-- request itself never learns whether there was anything to affect.

create function seat_owner() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into list_members (list_id, profile_id, display_name, role)
  select new.id, id, display_name, 'owner' from profiles where id = new.owner_id;
  return null;
end $$;
create trigger seat_owner after insert on lists for each row execute function seat_owner();

create function tell_of_list_deletion() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform lock_list(old.id);
  perform notify_people(
    array(select profile_id from claimants where list_id = old.id), 'list_deleted', old.id, old.title
  );
  return old;
end $$;
create trigger tell_claimants before delete on lists
  for each row execute function tell_of_list_deletion();

create function after_leaving_list() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if exists (select from lists where id = old.list_id) then
    perform drop_stranded_claims(old.list_id, old.profile_id);
    perform bar_if_removed(old.list_id, old.profile_id);
  end if;
  return null;
end $$;
create trigger drop_claims after delete on list_members
  for each row execute function after_leaving_list();

-- The caller's name on a list: their alias if they drew its owner. In
-- conversation, someone who is also on the roster speaks as themselves.
create function my_signature(list uuid, is_conversation boolean, out author uuid, out is_secret boolean)
language plpgsql as $$
begin
  select bool_or(exchange_id is not null) and not (is_conversation and bool_or(exchange_id is null))
  into is_secret from list_access where list_id = list and profile_id = me();
  is_secret := coalesce(is_secret, false);
  if not is_secret then
    author := me();
    return;
  end if;
  select id into author from aliases where list_id = list and profile_id = me() and not is_kept;
  if not found then
    insert into aliases (list_id, profile_id) values (list, me()) returning id into author;
  end if;
end $$;

create function prepare_item() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform lock_list(new.list_id);
  if tg_op = 'INSERT' then
    new.is_suggestion := not exists (select from lists where id = new.list_id and owner_id = me());
    select * into new.created_by, new.is_secret from my_signature(new.list_id, false);
    select coalesce(max(sort), 0) + 1 into new.sort
    from items where list_id = new.list_id and is_suggestion = new.is_suggestion;
  end if;
  new.json_fields := item_json_fields(new);
  return new;
end $$;
create trigger prepare before insert or update on items
  for each row execute function prepare_item();

create function after_item_write() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if new.sort <> old.sort then
    -- Equal announcements in a transaction are sent once, so a reorder is one event.
    perform announce('list.changed', new.list_id, is_hidden => new.is_suggestion);
    return null;
  end if;
  perform announce('item.changed', new.list_id, new.id, new.is_suggestion);
  if new.deleted_at is not null then
    perform notify_people(claimants_of(new.id), 'item_removed', new.id, new.title, new.list_id, new.id);
  elsif tg_op = 'UPDATE' and (
    (new.title, new.url, new.price, new.quantity) is distinct from (old.title, old.url, old.price, old.quantity)
    or (new.price is not null and new.currency <> old.currency)
  ) then
    perform notify_people(claimants_of(new.id), 'item_changed', new.id, new.title, new.list_id, new.id);
  end if;
  return null;
end $$;
create trigger tell_givers after insert or update on items
  for each row execute function after_item_write();

-- A function, because the policies refuse an update that hides its own row.
create function remove_item(item uuid) returns void
language sql security definer set search_path from current as $$
  with removed as (
    update items set deleted_at = now(), image_id = null
    where id = item and deleted_at is null and is_mine(created_by, is_secret)
      and list_id in (select list_id from my_access())
    returning id
  )
  delete from item_images where item_id in (select id from removed);
$$;
grant execute on function remove_item to wishlist_caller;
