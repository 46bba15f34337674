create function sign_message() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  select * into new.author_id, new.is_secret from my_signature(new.list_id, true);
  return new;
end $$;
create trigger sign before insert on comments for each row execute function sign_message();
create trigger sign before insert on chat_messages for each row execute function sign_message();

create function givers_of(list uuid) returns uuid[] stable
return array(select profile_id from list_access where list_id = list and role = 'participant');

create function tell_of_comment() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform announce('comment.added', new.list_id, new.id, true);
  perform notify_people(
    array(
      select giver from unnest(givers_of(list_id)) as giver
      where deleted_at is null or giver = any (claimants_of(id))
    ),
    'comment_added', id, title, list_id, id
  ) from items where id = new.item_id;
  return null;
end $$;
create trigger tell_givers after insert on comments for each row execute function tell_of_comment();

create function tell_of_chat_message() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform announce('chat.message', new.list_id, new.id, true);
  perform notify_people(givers_of(id), 'chat_message', id, title, id) from lists where id = new.list_id;
  return null;
end $$;
create trigger tell_givers after insert on chat_messages
  for each row execute function tell_of_chat_message();
