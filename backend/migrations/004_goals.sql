create table app.goals (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  type text not null check (type in ('steps', 'sleep_minutes', 'active_minutes', 'game_sessions', 'custom')),
  custom_label text,
  target integer not null check (target between 1 and 100000),
  previous_targets jsonb not null,
  period text not null check (period in ('daily', 'weekly')),
  is_count_only boolean not null,
  end_date date,
  status text not null check (status in ('suggested', 'active', 'declined', 'archived')),
  proposed_by uuid references app.users on delete set null,
  started_on date,
  stopped_on date,
  created_at timestamptz not null
);
create index on app.goals (senior_id);
create index on app.goals (proposed_by);
alter table app.goals enable row level security;
create policy shared_select on app.goals for select using (senior_id in (select app.list_visible_seniors('goals')));
create policy senior_insert on app.goals for insert with check (senior_id = (select app.get_user_id()));
create policy senior_update on app.goals for update using (senior_id = (select app.get_user_id()));
create policy formal_insert on app.goals for insert with check (
  status = 'suggested' and proposed_by = (select app.get_user_id()) and senior_id in (select app.list_assigned_seniors()));

create table app.goal_taps (
  id uuid primary key,
  goal_id uuid not null references app.goals on delete cascade,
  senior_id uuid not null references app.users on delete cascade,
  date date not null,
  undone boolean not null
);
create index on app.goal_taps (senior_id, date);
create index on app.goal_taps (goal_id);
alter table app.goal_taps enable row level security;
create policy shared_select on app.goal_taps for select using (senior_id in (select app.list_visible_seniors('goals')));
create policy senior_insert on app.goal_taps for insert with check (senior_id = (select app.get_user_id()));
create policy senior_update on app.goal_taps for update using (senior_id = (select app.get_user_id()));
