-- One row a senior. Every write about that senior locks it first, so the rules see one change at a time.
create table app.senior_status (
  senior_id uuid primary key references app.users on delete cascade,
  version integer not null default 0
);
alter table app.senior_status enable row level security;
create policy care on app.senior_status
  using (senior_id = (select app.me()) or senior_id in (select app.assigned_seniors()));

create table app.pauses (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  reason text not null check (reason in ('hospital', 'away')),
  "from" date not null,
  "to" date not null check ("to" >= "from")
);
create index on app.pauses (senior_id);
alter table app.pauses enable row level security;
create policy senior_reads on app.pauses for select using (senior_id = (select app.me()));
create policy formal on app.pauses using (senior_id in (select app.assigned_seniors()));

create table app.events (
  id uuid primary key default gen_random_uuid(),
  senior_id uuid not null references app.users on delete cascade,
  actor_id uuid references app.users on delete set null,
  at timestamptz not null,
  what jsonb not null
);
create index on app.events (senior_id, at, id);
create index on app.events (actor_id) where actor_id is not null;
alter table app.events enable row level security;
create policy formal_reads on app.events for select using (senior_id in (select app.assigned_seniors()));
create policy care_adds on app.events for insert
  with check (senior_id = (select app.me()) or senior_id in (select app.assigned_seniors()));
