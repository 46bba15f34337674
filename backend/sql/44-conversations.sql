-- Comments on an item, and a list's chat.

alter table comments alter author_id set default me();
grant select, insert (item_id, list_id, body) on comments to wishlist_caller;
create policy givers on comments using (list_id in (select my_lists('give'))) with check (
  list_id in (select my_lists('give'))
  and exists (select from items i where i.id = item_id and i.list_id = comments.list_id)
);

alter table chat_messages alter author_id set default me();
grant select, insert (list_id, body) on chat_messages to wishlist_caller;
create policy givers on chat_messages using (list_id in (select my_lists('give')));

-- People on the roster talk under their own name, whomever they drew.
create function sign_message() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  new.is_secret := (my_access(new.list_id)).is_on_roster is false;
  new.author_id := my_signature(new.list_id, new.is_secret);
  return new;
end $$;
create trigger sign before insert on comments for each row execute function sign_message();
create trigger sign before insert on chat_messages for each row execute function sign_message();

create function tell_of_comment() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform announce('comment.added', new.list_id, new.id, true);
  -- Its row shows how many comments it has.
  perform announce('item.changed', new.list_id, new.item_id, true);
  perform tell_of_list(
    array(
      select giver from unnest(givers_of(list_id)) as giver
      where deleted_at is null or giver = any (claimants_of(id))
    ),
    'comment_added', list_id, id
  ) from items where id = new.item_id;
  return null;
end $$;
create trigger tell_givers after insert on comments for each row execute function tell_of_comment();

create function tell_of_chat_message() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform announce('chat.message', new.list_id, new.id, true);
  perform tell_of_list(givers_of(new.list_id), 'chat_message', new.list_id);
  return null;
end $$;
create trigger tell_givers after insert on chat_messages
  for each row execute function tell_of_chat_message();

-- A thread's id is its item's for comments and its list's for chat.
create view message_replies with (security_invoker) as
  select t.id, t.position, t.thread_id, concat(
    '{"id":"', t.id, '","body":', to_json(t.body), ',"createdAt":', to_json(t.created_at), ',',
    byline_json('author', t.author_id, t.is_secret, m.display_name), '}'
  ) as json
  from (
    select id, position, item_id as thread_id, list_id, author_id, is_secret, body, created_at from comments
    union all
    select id, position, list_id, list_id, author_id, is_secret, body, created_at from chat_messages
  ) t
  left join on_roster(t.list_id, t.author_id) m on true;
grant select on message_replies to wishlist_caller;
