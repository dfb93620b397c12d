-- Each metric has its own read timestamp, because uploads are merged per metric.
create table app.daily_activity (
  id uuid not null default gen_random_uuid(),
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
  -- Indexed instead of active_minutes, so that updating that value remains a heap-only update.
  has_active_minutes boolean not null generated always as (active_minutes is not null) stored,
  primary key (senior_id, date)
) with (fillfactor = 90);
create index on app.daily_activity (senior_id) where has_active_minutes;
alter table app.daily_activity enable row level security;
create policy shared_select on app.daily_activity for select
  using (senior_id = (select app.get_user_id()) or senior_id in (select app.list_visible_seniors('activity')));
create policy senior_insert on app.daily_activity for insert with check (senior_id = (select app.get_user_id()));
create policy senior_update on app.daily_activity for update using (senior_id = (select app.get_user_id()));
