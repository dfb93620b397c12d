-- Each metric keeps the time at which it was read, because the later reading wins metric by metric.
create table app.daily_activity (
  senior_id uuid not null references app.users on delete cascade,
  date date not null,
  steps integer,
  active_minutes integer,
  sleep_minutes integer,
  resting_hr integer,
  steps_read_at timestamptz,
  active_minutes_read_at timestamptz,
  sleep_minutes_read_at timestamptz,
  resting_hr_read_at timestamptz,
  source text not null,
  synced_at timestamptz not null,
  primary key (senior_id, date)
);
alter table app.daily_activity enable row level security;
create policy shared on app.daily_activity for select
  using (senior_id = (select app.me()) or senior_id in (select app.visible_seniors('activity')));
create policy senior_adds on app.daily_activity for insert with check (senior_id = (select app.me()));
create policy senior_edits on app.daily_activity for update using (senior_id = (select app.me()));
