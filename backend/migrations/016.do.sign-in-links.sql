-- One row is one mail. Its link always works, and it may hold no code.
alter table sign_in_codes
  add link_hash text,
  alter code_hash drop not null;
