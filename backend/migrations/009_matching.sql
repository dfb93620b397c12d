-- lat and lng are rounded to about 1 km before they are stored.
create table app.listings (
  id uuid primary key,
  owner_id uuid not null references app.users on delete cascade,
  kind text not null check (kind in ('offer', 'request')),
  task_type text not null check (task_type in ('companionship', 'shopping', 'transport', 'respite', 'other')),
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  lat double precision not null,
  lng double precision not null,
  note text not null,
  status text not null default 'open' check (status in ('open', 'agreed', 'done', 'closed')),
  created_at timestamptz not null,
  unique (owner_id, id)
);
create index on app.listings (kind, task_type, lat, lng, "to") where status = 'open';

create table app.threads (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null,
  owner_id uuid not null,
  contact_id uuid not null references app.users on delete cascade,
  -- Numbers the messages. Unlike a sequence, this row's lock makes the numbers follow commit order.
  message_count integer not null default 0,
  updated_at timestamptz not null,
  unique (contact_id, listing_id),
  foreign key (owner_id, listing_id) references app.listings (owner_id, id) on delete cascade
);
create index on app.threads (owner_id, listing_id);
alter table app.threads enable row level security;
revoke update on app.threads from pg_database_owner;
grant update (message_count, updated_at) on app.threads to pg_database_owner;
create policy member_select on app.threads for select using ((select app.get_user_id()) in (owner_id, contact_id));
create policy member_update on app.threads for update using ((select app.get_user_id()) in (owner_id, contact_id));
create policy contact_insert on app.threads for insert
  with check (contact_id = (select app.get_user_id()) and (select app.get_user_role()) = 'informal');

alter table app.listings enable row level security;
create policy owner_all on app.listings
  using (owner_id = (select app.get_user_id()) and (select app.get_user_role()) = 'informal');
create policy informal_select on app.listings for select using (
  (select app.get_user_role()) = 'informal' and (status = 'open' or id in (select listing_id from app.threads)));

create table app.messages (
  id uuid primary key,
  thread_id uuid not null references app.threads on delete cascade,
  sequence integer not null,
  -- No foreign key: deleting either member deletes the thread and its messages.
  sender_id uuid not null,
  body text not null,
  sent_at timestamptz not null,
  unique (thread_id, sequence)
);
alter table app.messages enable row level security;
create policy member_select on app.messages for select using (exists (select from app.threads where threads.id = thread_id));
create policy member_insert on app.messages for insert
  with check (sender_id = (select app.get_user_id()) and exists (select from app.threads where threads.id = thread_id));

create table app.thread_reads (
  user_id uuid not null,
  thread_id uuid not null references app.threads on delete cascade,
  sequence integer not null,
  primary key (thread_id, user_id)
);
alter table app.thread_reads enable row level security;
create policy owner_all on app.thread_reads using (user_id = (select app.get_user_id()));
