create function app.get_user_role() returns text
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select role from app.users where id = app.get_user_id());
end $$;

create function app.is_moderator() returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from app.users where id = app.get_user_id() and is_moderator);
end $$;

-- Caregivers see each other's names on posts, comments, listings and threads, and no other user field.
create function app.get_caregiver_name(p_user_id uuid) returns text
language plpgsql stable strict security definer set search_path = '' as $$
begin
  return (
    select display_name from app.users
    where id = p_user_id and role <> 'senior'
      and exists (select from app.users where id = app.get_user_id() and role <> 'senior'));
end $$;

create table app.posts (
  id uuid primary key,
  author_id uuid references app.users on delete set null,
  kind text not null check (kind in ('guideline', 'tutorial', 'experience')),
  title text not null,
  body text not null,
  hidden boolean not null default false,
  -- True from the report that hides a post until a moderator decides.
  needs_review boolean not null default false,
  report_count integer not null default 0,
  created_at timestamptz not null
);
create index on app.posts (kind, created_at, id) where not hidden;
create index on app.posts (created_at, id) where not hidden;
create index on app.posts (needs_review, created_at, id) where hidden;
create index on app.posts (author_id);
alter table app.posts enable row level security;
revoke update on app.posts from pg_database_owner;
grant update (title, body) on app.posts to pg_database_owner;
create policy caregiver_select on app.posts for select using (
  (select app.get_user_role()) <> 'senior'
  and (not hidden or author_id = (select app.get_user_id()) or (select app.is_moderator())));
create policy author_insert on app.posts for insert with check (
  author_id = (select app.get_user_id()) and (select app.get_user_role()) <> 'senior'
  and (kind = 'experience' or (select app.is_moderator())));
create policy editor_update on app.posts for update using (
  case when kind = 'experience' then author_id = (select app.get_user_id()) and not hidden else (select app.is_moderator()) end);
create policy editor_delete on app.posts for delete using (
  case when kind = 'experience' then author_id = (select app.get_user_id()) else (select app.is_moderator()) end);

-- Rows remain when a moderator restores a post, so that its earlier reporters cannot count again.
create table app.post_reports (
  post_id uuid not null references app.posts on delete cascade,
  reporter_id uuid not null references app.users on delete cascade,
  primary key (post_id, reporter_id)
);
create index on app.post_reports (reporter_id);
alter table app.post_reports enable row level security;
create policy reporter_select on app.post_reports for select using (reporter_id = (select app.get_user_id()));
create policy reporter_insert on app.post_reports for insert
  with check (reporter_id = (select app.get_user_id()) and (select app.get_user_role()) <> 'senior');

create function app.count_post_report() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  reports_to_hide constant integer := 3;
begin
  update app.posts set
    report_count = report_count + 1,
    needs_review = needs_review or (not hidden and report_count + 1 >= reports_to_hide),
    hidden = hidden or report_count + 1 >= reports_to_hide
  where id = new.post_id;
  return null;
end $$;
create trigger count_post_report after insert on app.post_reports for each row execute function app.count_post_report();

create function app.moderate_post(p_post_id uuid, p_hidden boolean) returns void
language sql security definer set search_path = '' as $$
  update app.posts
  set hidden = p_hidden, needs_review = false, report_count = case when hidden and not p_hidden then 0 else report_count end
  where id = p_post_id and app.is_moderator()
$$;

create table app.comments (
  id uuid primary key,
  post_id uuid not null references app.posts on delete cascade,
  author_id uuid references app.users on delete set null,
  body text not null,
  created_at timestamptz not null
);
create index on app.comments (post_id, created_at, id);
create index on app.comments (author_id);
alter table app.comments enable row level security;
create policy post_select on app.comments for select using (exists (select from app.posts where posts.id = post_id));
create policy author_insert on app.comments for insert
  with check (author_id = (select app.get_user_id()) and exists (select from app.posts where posts.id = post_id and not hidden));
create policy author_delete on app.comments for delete
  using (author_id = (select app.get_user_id()) or (select app.is_moderator()));

create table app.media (
  id uuid primary key,
  owner_id uuid references app.users on delete set null,
  -- Null until the upload is attached to a post.
  post_id uuid references app.posts on delete cascade,
  sort_index integer not null default 0,
  content_type text not null,
  file_name text not null unique,
  created_at timestamptz not null
);
create index on app.media (post_id);
create index on app.media (owner_id);
alter table app.media enable row level security;
create policy owner_all on app.media using (owner_id = (select app.get_user_id()));
create policy post_select on app.media for select using (exists (select from app.posts where posts.id = post_id));
create policy moderator_all on app.media
  using ((select app.is_moderator()) and exists (select from app.posts where posts.id = post_id and kind <> 'experience'));

-- A trigger, so that a cascading delete removes the file too.
create function app.enqueue_media_deletion() returns trigger language plpgsql as $$
begin
  perform app.enqueue_job('delete_media_file', json_build_object('fileName', old.file_name), null);
  return null;
end $$;
create trigger enqueue_media_deletion after delete on app.media for each row execute function app.enqueue_media_deletion();
