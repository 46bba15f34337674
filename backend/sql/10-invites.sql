create function bar_if_removed(target uuid, member uuid) returns void language sql as $$
  insert into invite_bars (code, profile_id)
  select code, member from invites where target_id = target and member <> me()
  on conflict do nothing;
$$;

create function has_joined(target uuid) returns boolean stable
return exists (select from list_members where list_id = target and profile_id = me())
  or exists (select from exchange_members where exchange_id = target and profile_id = me());

-- Unknown, expired, revoked and barred codes are refused alike.
create function usable_invite(the_code text) returns invites language plpgsql stable as $$
declare
  invite invites;
begin
  select * into invite from invites i
  where code = the_code and not revoked and expires_at > now() and (
    not exists (select from invite_bars b where b.code = i.code and b.profile_id = me())
    -- Someone who came back on a newer code may open an older link again.
    or has_joined(i.target_id)
  );
  if not found then
    perform refuse('invite_invalid');
  end if;
  return invite;
end $$;

create function preview_invite(the_code text) returns json
language sql stable security definer set search_path from current as $$
  select json_build_object(
    'targetType', i.target_type, 'title', coalesce(l.title, e.name), 'ownerName', p.display_name
  )
  from usable_invite(the_code) i
  join profiles p on p.id = i.created_by
  left join lists l on l.id = i.list_id
  left join exchanges e on e.id = i.exchange_id;
$$;

create function joined_target(the_code text) returns json
language sql stable security definer set search_path from current as $$
  select json_build_object('targetType', target_type, 'targetId', target_id)
  from usable_invite(the_code) where has_joined(target_id);
$$;

create function join_list(list uuid, max_members int) returns void language plpgsql as $$
begin
  perform lock_list(list);
  insert into list_members (list_id, profile_id, display_name, role)
  select list, id, display_name, 'participant' from profiles where id = me()
  on conflict do nothing;
  if found and (select count(*) from list_members where list_id = list) > max_members then
    perform refuse('group_full');
  end if;
end $$;

create function join_exchange(exchange uuid, max_members int) returns void language plpgsql as $$
declare
  the_state exchange_state;
begin
  select state into the_state from exchanges where id = exchange for no key update;
  insert into exchange_members (exchange_id, profile_id, display_name)
  select exchange, id, display_name from profiles where id = me()
  on conflict do nothing;
  if not found then
    return;
  end if;
  perform require_state(the_state, 'open');
  if (select count(*) from exchange_members where exchange_id = exchange) > max_members then
    perform refuse('group_full');
  end if;
end $$;

create function accept_invite(the_code text, max_on_list int, max_in_exchange int) returns json
language plpgsql security definer set search_path from current as $$
declare
  invite invites := usable_invite(the_code);
begin
  if invite.target_type = 'list' then
    perform join_list(invite.target_id, max_on_list);
  else
    perform join_exchange(invite.target_id, max_in_exchange);
  end if;
  return json_build_object('targetType', invite.target_type, 'targetId', invite.target_id);
end $$;

grant execute on function preview_invite, joined_target, accept_invite to wishlist_session;
