-- One row per senior. Every write about the senior locks it first, which serializes the alert rules.
create table app.senior_status (
  senior_id uuid primary key references app.users on delete cascade,
  version integer not null default 0,
  -- The caregiver-independent part of the caseload row. Null only until the first evaluation, at registration.
  snapshot json,
  next_evaluation_at timestamptz not null,
  uses_wearable boolean not null default true,
  accepted_level jsonb,
  -- The latest event if it is a sync. Further syncs update that event instead of adding one.
  sync_event_id uuid
) with (fillfactor = 70);
create index on app.senior_status (next_evaluation_at);
alter table app.senior_status enable row level security;
create policy care_all on app.senior_status
  using (senior_id = (select app.get_user_id()) or senior_id in (select app.list_assigned_seniors()));

create table app.alerts (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  kind text not null check (kind in ('no_sync', 'low_steps', 'no_steps', 'test_concern')),
  test_type text,
  severity text not null check (severity in ('watch', 'concern')),
  reached_concern boolean not null,
  figures jsonb not null,
  started_on date not null,
  resolved_on date,
  unique (senior_id, id)
);
create unique index on app.alerts (senior_id, kind, coalesce(test_type, '')) where resolved_on is null;
alter table app.alerts enable row level security;
create policy care_all on app.alerts
  using (senior_id = (select app.get_user_id()) or senior_id in (select app.list_assigned_seniors()));

create table app.alert_handlings (
  alert_id uuid primary key,
  senior_id uuid not null,
  handled_by uuid references app.users on delete set null,
  handled_at timestamptz not null,
  outcome text,
  note text,
  follow_up_on date not null,
  alert_state jsonb not null,
  foreign key (senior_id, alert_id) references app.alerts (senior_id, id) on delete cascade
);
create index on app.alert_handlings (handled_by);
alter table app.alert_handlings enable row level security;
create policy formal_all on app.alert_handlings using (senior_id in (select app.list_assigned_seniors()));

create table app.pauses (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  reason text not null check (reason in ('hospital', 'away')),
  "from" date not null,
  "to" date not null check ("to" >= "from")
);
create index on app.pauses (senior_id);
alter table app.pauses enable row level security;
create policy senior_select on app.pauses for select using (senior_id = (select app.get_user_id()));
create policy formal_all on app.pauses using (senior_id in (select app.list_assigned_seniors()));

-- The timeline. A care note is an event of the kind 'note'.
create table app.events (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  actor_id uuid references app.users on delete set null,
  occurred_at timestamptz not null,
  payload jsonb not null,
  kind text not null generated always as (payload ->> 'kind') stored
);
create index on app.events (senior_id, occurred_at, id) include (kind);
create index on app.events (actor_id) where actor_id is not null;
alter table app.events enable row level security;
create policy senior_sync_all on app.events using (senior_id = (select app.get_user_id()) and kind = 'synced');
create policy senior_insert on app.events for insert
  with check (senior_id = (select app.get_user_id()) and actor_id is null and kind <> 'note');
create policy formal_select on app.events for select using (senior_id in (select app.list_assigned_seniors()));
create policy formal_insert on app.events for insert with check (senior_id in (select app.list_assigned_seniors()));
create policy author_note_all on app.events using (
  kind = 'note' and actor_id = (select app.get_user_id()) and senior_id in (select app.list_assigned_seniors()));

create table app.update_cursors (
  user_id uuid primary key references app.users on delete cascade,
  seen_until timestamptz not null
);
alter table app.update_cursors enable row level security;
create policy owner_all on app.update_cursors using (user_id = (select app.get_user_id()));
