create table app.goals (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  type text not null check (type in ('steps', 'sleep_minutes', 'active_minutes', 'game_sessions', 'custom')),
  custom_label text,
  target integer not null check (target between 1 and 100000),
  period text not null check (period in ('daily', 'weekly')),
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
create policy shared on app.goals for select using (senior_id in (select app.visible_seniors('goals')));
create policy senior_adds on app.goals for insert with check (senior_id = (select app.me()));
create policy senior_edits on app.goals for update using (senior_id = (select app.me()));
create policy formal_suggests on app.goals for insert
  with check (status = 'suggested' and proposed_by = (select app.me()) and senior_id in (select app.assigned_seniors()));
