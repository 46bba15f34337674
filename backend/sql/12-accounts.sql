create function delete_account() returns void
language plpgsql security definer set search_path from current as $$
declare
  joined exchanges;
  list uuid;
begin
  for joined in
    select * from exchanges where id in (select my_exchanges()) order by id for update
  loop
    if joined.organizer_id = me() then
      perform tell_members(joined, 'exchange_deleted');
      perform leave_drawn_state(joined.id, 'open');
    elsif joined.state = 'open' then
      delete from exchange_members where exchange_id = joined.id and profile_id = me();
    elsif joined.state = 'drawn' then
      -- The seat stays, since taking it out would break everyone's draw.
      perform notify_people(array[joined.organizer_id], 'member_deleted', joined.id, joined.name,
        exchange => joined.id);
      perform notify_people(array[giver_id], 'assignee_deleted', joined.id, joined.name,
        exchange => joined.id)
      from assignments where exchange_id = joined.id and receiver_id = me();
    end if;
  end loop;

  for list in
    select list_id from my_access() union select list_id from aliases where profile_id = me() order by 1
  loop
    perform lock_list(list);
    perform lose_claims(list, my_author_ids());
  end loop;

  delete from sign_in_codes where email_hash = (select hash_of(email) from profiles where id = me());
  delete from exchanges where organizer_id = me();
  delete from lists where owner_id = me();
  delete from profiles where id = me();
end $$;
grant execute on function delete_account to wishlist_session;
