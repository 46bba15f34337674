-- Format 1 kept its functions beside the tables. Its views, triggers and defaults go with them.
drop view if exists list_access, claimants, notification_replies cascade;
do $$
declare
  routine text;
begin
  foreach routine in array regexp_split_to_array(trim(E' \n' from '
    accept_invite act_as after_item_write after_leaving_list announce announce_access
    announce_link announce_row apply_claim_change audiences bar_if_removed become
    byline_json change_claim claim_item claimants_of close_exchange count_try
    delete_account deliveries drop_exclusions drop_stranded_claims event_json giver_items
    givers_of has_joined hash_of history_json is_mine is_my_alias item_json
    item_json_fields join_exchange join_list joined_target leave_drawn_state link_list
    list_json list_json_since lock_exchange lock_list lock_my_claim lose_claims me
    my_access my_author_ids my_claims_json my_exchanges my_giving_lists my_signature
    notify_people nudge_receiver on_roster open_session person_json prepare_item
    preview_invite profile_for_email record_claim redeem_identity redeem_sign_in_code
    refuse release_claim remove_exchange_member remove_item require_free_units
    require_state reset_draw save_draw seat_organizer seat_owner session_lifetime
    session_profile set_exclusions sign_message store_nonce store_sign_in_code
    sweep_expired tell_members tell_of_chat_message tell_of_comment tell_of_list_deletion
    topic_scope usable_invite
  '), '\s+') loop
    execute format('drop function if exists public.%I cascade', routine);
  end loop;
end $$;
-- Its checksums are those of files that held these functions too.
update schemaversion set md5 = null;

drop table list_revisions;
