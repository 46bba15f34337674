-- Every claim write checks access, takes the list's lock and writes in one
-- definer function. A giver's own SELECT ... FOR UPDATE would lock nothing,
-- since no policy lets a giver update a wish.

create function record_claim(claim claims, the_action claim_action) returns void
language plpgsql as $$
begin
  insert into claim_history (item_id, list_id, giver_id, is_secret, action, qty)
  values (claim.item_id, claim.list_id, claim.giver_id, claim.is_secret, the_action, claim.qty);
  perform announce('claim.changed', claim.list_id, claim.item_id, true);
end $$;

-- Refuses unless `more` further units of the item are free.
create function require_free_units(item uuid, more int) returns void language plpgsql as $$
declare
  refusal text;
begin
  select case
    when deleted_at is not null then 'item_removed'
    when more + (select coalesce(sum(qty), 0) from claims where item_id = item) > quantity
      then 'already_reserved'
  end into refusal from items where id = item;
  if refusal is not null then
    perform refuse(refusal);
  end if;
end $$;

create function apply_claim_change(claim claims, new_qty int, new_status claim_status)
returns void language plpgsql as $$
begin
  if new_qty > claim.qty then
    perform require_free_units(claim.item_id, new_qty - claim.qty);
  end if;
  if new_qty <> claim.qty then
    update claims set qty = new_qty, updated_at = now() where id = claim.id returning * into claim;
    perform record_claim(claim, 'quantity_changed');
  end if;
  if new_status <> claim.status then
    update claims set status = new_status, updated_at = now() where id = claim.id;
    perform record_claim(claim, case new_status
      when 'purchased' then 'purchased'::claim_action else 'purchase_undone' end);
  end if;
end $$;

-- Null arguments keep an existing claim's values, so a retry changes nothing.
create function claim_item(item uuid, new_qty int, new_status claim_status) returns json
language plpgsql security definer set search_path from current as $$
declare
  wish record;
  my_role list_role;
  claim claims;
  is_new boolean;
begin
  perform lock_list(list_id) from items where id = item;
  select list_id, is_suggestion, deleted_at is not null as is_removed into wish from items where id = item;
  select role into my_role from list_access where list_id = wish.list_id and profile_id = me();
  select * into claim from claims where item_id = item and is_mine(giver_id, is_secret);
  is_new := not found;

  if my_role is null or (wish.is_removed and is_new) or (wish.is_suggestion and my_role = 'owner') then
    perform refuse('not_found');
  elsif my_role = 'owner' then
    perform refuse('givers_only');
  end if;

  if is_new then
    perform require_free_units(item, coalesce(new_qty, 1));
    insert into claims (item_id, list_id, giver_id, is_secret, qty, status)
    select item, wish.list_id, author, is_secret, coalesce(new_qty, 1), coalesce(new_status, 'reserved')
    from my_signature(wish.list_id, false)
    returning * into claim;
    perform record_claim(claim, claim.status::text::claim_action);
  else
    perform apply_claim_change(claim, new_qty, new_status);
  end if;
  return json_build_object('isNew', is_new, 'claim', (select json::json from claim_replies where id = claim.id));
end $$;

-- A claim's giver may change it even after a closed exchange ended their access.
create function lock_my_claim(claim_id uuid) returns claims language plpgsql as $$
declare
  claim claims;
begin
  perform lock_list(list_id) from claims where id = claim_id;
  select * into claim from claims where id = claim_id;
  if not found then
    perform refuse('not_found');
  elsif is_mine(claim.giver_id, claim.is_secret) is not true then
    perform refuse(case when claim.list_id in (select * from my_giving_lists())
      then 'author_only' else 'not_found' end);
  end if;
  return claim;
end $$;

create function change_claim(claim_id uuid, new_qty int, new_status claim_status) returns text
language plpgsql security definer set search_path from current as $$
begin
  perform apply_claim_change(lock_my_claim(claim_id), new_qty, new_status);
  return (select json from claim_replies where id = claim_id);
end $$;

create function release_claim(claim_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  claim claims := lock_my_claim(claim_id);
begin
  if claim.status = 'purchased' then
    perform refuse('undo_purchase_first');
  end if;
  delete from claims where id = claim_id;
  perform record_claim(claim, 'released');
end $$;

create function lose_claims(list uuid, authors uuid[]) returns void language plpgsql as $$
declare
  claim claims;
begin
  for claim in delete from claims where list_id = list and giver_id = any (authors) returning * loop
    perform record_claim(claim, case claim.status
      when 'purchased' then 'purchase_lost'::claim_action else 'reservation_lost' end);
  end loop;
end $$;

-- Called when a giver loses one way into a list. Named claims go with the
-- roster seat, and secret ones with the last way in.
create function drop_stranded_claims(list uuid, giver uuid) returns void language plpgsql as $$
begin
  perform lock_list(list);
  perform lose_claims(list, array(
    select giver where not exists (select from list_members where list_id = list and profile_id = giver)
    union all
    select id from aliases
    where list_id = list and profile_id = giver and not is_kept
      and not exists (select from list_access where list_id = list and profile_id = giver)
  ));
end $$;

create function my_author_ids() returns uuid[] stable
return me() || array(select id from aliases where profile_id = me());

-- A definer, for the claims that a closed exchange left on lists now out of reach.
create function my_claims_json() returns text
language plpgsql stable security definer set search_path from current as $$
begin
  return (
    select coalesce(jsonb_agg(c.json::jsonb || jsonb_build_object(
      'item', jsonb_build_object(
        'id', i.id, 'title', i.title, 'url', i.url, 'price', i.price::text, 'currency', i.currency,
        'isSuggestion', i.is_suggestion, 'isRemoved', i.deleted_at is not null
      ),
      'list', jsonb_build_object(
        'id', l.id, 'title', l.title, 'eventDate', l.event_date,
        'owner', jsonb_build_object('id', o.id, 'displayName', o.display_name),
        'canOpen', l.id in (select * from my_giving_lists())
      )
    ) order by l.event_date, o.display_name, l.id, c.position), '[]')
    from claim_replies c
    join items i on i.id = c.item_id
    join lists l on l.id = c.list_id
    join profiles o on o.id = l.owner_id
    where c.giver_id = any (my_author_ids())
  );
end $$;

grant execute on function claim_item, change_claim, release_claim, my_claims_json
  to wishlist_session, wishlist_caller;
