SET check_function_bodies = false;

CREATE FUNCTION public.add_to_map(event_ids uuid[]) RETURNS void
    LANGUAGE plpgsql
    AS $$
begin
  insert into map_tallies as t
  select tallied, side, y, x, region, for_teams, sum(count), sum(lat_sum), sum(lng_sum),
    sum(code_sum), min(west), min(south), max(east), max(north)
  from (
    select sport, region, for_teams, count(*)::integer, sum(lat) as lat_sum,
      sum(lng) as lng_sum, count(*) * sport_code(sport) as code_sum,
      min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north
    from events where id = any(event_ids) and state = 'open'
    group by 1, 2, 3, floor(lat / 0.03125), floor(lng / 0.03125)
  ) smallest, map_squares(south, west), lateral (values ('any'), (sport)) sports (tallied)
  group by 1, 2, 3, 4, 5, 6
  -- Every change locks the widest tally first, so two can't wait for each other.
  order by side desc, tallied <> 'any', y, x, region, for_teams
  on conflict on constraint map_tallies_pkey do update
  set count = t.count + excluded.count, code_sum = t.code_sum + excluded.code_sum,
    lat_sum = t.lat_sum + excluded.lat_sum, lng_sum = t.lng_sum + excluded.lng_sum,
    west = least(t.west, excluded.west), south = least(t.south, excluded.south),
    east = greatest(t.east, excluded.east), north = greatest(t.north, excluded.north);
end $$;

CREATE FUNCTION public.fold_nickname(nickname text) RETURNS text
    LANGUAGE sql IMMUTABLE
    RETURN translate(lower(NORMALIZE(nickname, NFKC)), 'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ '::text, 'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ'::text);

CREATE FUNCTION public.map_squares(lat double precision, lng double precision) RETURNS TABLE(side double precision, y integer, x integer)
    LANGUAGE sql IMMUTABLE
    AS $$
  select side, floor(lat / side)::integer, floor(lng / side)::integer
  from (values (1::float8), (0.5), (0.25), (0.125), (0.0625), (0.03125)) sides (side)
$$;

CREATE FUNCTION public.nickname_pieces(folded text) RETURNS text[]
    LANGUAGE sql IMMUTABLE
    RETURN ARRAY(SELECT substr(nickname_pieces.folded, start.start, size.size) AS substr FROM generate_series(1, length(nickname_pieces.folded)) start(start), generate_series(1, 3) size(size));

CREATE FUNCTION public.release_image() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  update images set maybe_unused = true where id = (to_jsonb(old) ->> tg_argv[0])::uuid;
  return null;
end $$;

CREATE FUNCTION public.sport_code(sport text) RETURNS bigint
    LANGUAGE sql IMMUTABLE
    RETURN ((('x'::text || "left"(md5(sport), 8)))::bit(32))::bigint;

CREATE TABLE public.events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    host_id uuid,
    host_team_id uuid,
    tournament_id uuid,
    title text NOT NULL,
    sport text NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    venue_name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    region text NOT NULL,
    fee_yen integer NOT NULL,
    capacity integer NOT NULL,
    gender_condition text NOT NULL,
    level_note text,
    age_note text,
    description text NOT NULL,
    state text DEFAULT 'open'::text NOT NULL,
    cancel_reason text,
    hidden boolean DEFAULT false NOT NULL,
    reminded boolean DEFAULT false NOT NULL,
    joined_count integer DEFAULT 0 NOT NULL,
    waitlist_count integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    for_teams boolean GENERATED ALWAYS AS ((tournament_id IS NOT NULL)) STORED NOT NULL,
    nights smallint GENERATED ALWAYS AS (LEAST(2, ((((ends_at AT TIME ZONE '09:00:00'::interval) - '00:00:00.001'::interval))::date - ((starts_at AT TIME ZONE '09:00:00'::interval))::date))) STORED NOT NULL,
    CONSTRAINT events_check CHECK ((ends_at > starts_at)),
    CONSTRAINT events_check1 CHECK ((joined_count <= capacity)),
    CONSTRAINT events_state_check CHECK ((state = ANY (ARRAY['open'::text, 'cancelled'::text, 'finished'::text])))
);

CREATE FUNCTION public.take_off_map(gone public.events) RETURNS void
    LANGUAGE plpgsql
    AS $$
declare
  tally record;
begin
  perform from map_tallies where (sport, side, y, x, region, for_teams)
    = ('any', 1, floor(gone.lat)::integer, floor(gone.lng)::integer, gone.region, gone.for_teams)
  for update;
  for tally in
    with lessened as (
      update map_tallies t
      set count = count - 1, code_sum = code_sum - sport_code(gone.sport),
        lat_sum = lat_sum - gone.lat, lng_sum = lng_sum - gone.lng
      from map_squares(gone.lat, gone.lng) s
      where sport in ('any', gone.sport) and (t.side, t.y, t.x, region, for_teams)
        = (s.side, s.y, s.x, gone.region, gone.for_teams)
      returning t.ctid, t.*)
    select *, side = min(side) over () as smallest from lessened order by side
  loop
    if tally.count = 0 then
      delete from map_tallies where ctid = tally.ctid;
    elsif gone.lat in (tally.south, tally.north) or gone.lng in (tally.west, tally.east) then
      -- The smallest square's area comes from its events, another's from its quarters.
      update map_tallies set (west, south, east, north) = (
        select min(west), min(south), max(east), max(north) from (
          select sport, region, for_teams, west, south, east, north from map_tallies
          where sport = tally.sport and side = tally.side / 2
            and y in (2 * tally.y, 2 * tally.y + 1) and x in (2 * tally.x, 2 * tally.x + 1)
          union all
          select sport, region, for_teams, lng, lat, lng, lat from events
          where tally.smallest and state = 'open'
            and lat between tally.south and tally.north and lng between tally.west and tally.east
          -- Keeps the search on the index of places.
          offset 0
        ) part
        where tally.sport in ('any', sport) and (region, for_teams) = (gone.region, gone.for_teams))
      where ctid = tally.ctid;
    end if;
  end loop;
end $$;

CREATE FUNCTION public.tally_events() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  if tg_op = 'INSERT' then
    perform add_to_map(array(select id from inserted));
    return null;
  end if;
  -- A move, or a change to many events, locks several squares in no set order, so
  -- such changes take turns. A new event locks one square, and needs no turn.
  perform pg_advisory_xact_lock(hashtext('map_tallies'));
  if old.state = 'open' then
    perform take_off_map(old);
  end if;
  if new.state = 'open' then
    perform add_to_map(array[new.id]);
  end if;
  return null;
end $$;

CREATE TABLE public.audit_log (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    moderator_id uuid,
    action text NOT NULL,
    target_id uuid NOT NULL,
    user_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    sealed_note bytea,
    in_force boolean DEFAULT false NOT NULL
);

CREATE TABLE public.badge_types (
    code text NOT NULL,
    measure text NOT NULL,
    goal integer NOT NULL
);

CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocker_id <> blocked_id))
);

CREATE TABLE public.console_sessions (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    password_digest bytea NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.conversation_members (
    conversation_id uuid NOT NULL,
    user_id uuid NOT NULL,
    muted boolean DEFAULT false NOT NULL,
    joined_seq integer DEFAULT 0 NOT NULL,
    read_seq integer DEFAULT 0 NOT NULL,
    opened_at timestamp(3) with time zone
);

CREATE TABLE public.conversations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    team_id uuid,
    first_user_id uuid,
    second_user_id uuid,
    last_seq integer DEFAULT 0 NOT NULL,
    CONSTRAINT conversations_check CHECK ((first_user_id < second_user_id)),
    CONSTRAINT conversations_check1 CHECK ((num_nonnulls(team_id, first_user_id) = 1))
);

CREATE TABLE public.devices (
    session_id uuid NOT NULL,
    token_index bytea NOT NULL,
    sealed_token bytea NOT NULL,
    platform text NOT NULL
);

CREATE TABLE public.entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    event_id uuid NOT NULL,
    user_id uuid NOT NULL,
    status text NOT NULL,
    turn bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT entries_status_check CHECK ((status = ANY (ARRAY['joined'::text, 'waitlisted'::text, 'cancelled'::text, 'removed'::text])))
);

ALTER TABLE public.entries ALTER COLUMN turn ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.entries_turn_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.event_photos (
    event_id uuid NOT NULL,
    image_id uuid NOT NULL,
    "position" integer NOT NULL
);

CREATE TABLE public.favourites (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    region text NOT NULL,
    sport text NOT NULL,
    gender text NOT NULL,
    notify boolean NOT NULL,
    turn bigint NOT NULL
);

ALTER TABLE public.favourites ALTER COLUMN turn ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.favourites_turn_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.images (
    id uuid NOT NULL,
    uploader_id uuid,
    sealed_file_name bytea NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    flag text,
    scan jsonb,
    kept_until timestamp(3) with time zone NOT NULL,
    maybe_unused boolean DEFAULT true NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    reminded boolean DEFAULT false NOT NULL,
    CONSTRAINT images_flag_check CHECK ((flag = ANY (ARRAY['unsure'::text, 'near-copy'::text, 'scan-failed'::text, 'no-scanner'::text]))),
    CONSTRAINT images_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text])))
);

CREATE TABLE public.map_tallies (
    sport text NOT NULL,
    side double precision NOT NULL,
    y integer NOT NULL,
    x integer NOT NULL,
    region text NOT NULL,
    for_teams boolean NOT NULL,
    count integer NOT NULL,
    lat_sum double precision NOT NULL,
    lng_sum double precision NOT NULL,
    code_sum bigint NOT NULL,
    west double precision,
    south double precision,
    east double precision,
    north double precision
);

CREATE TABLE public.match_changes (
    match_id uuid NOT NULL,
    revision integer NOT NULL,
    kind text NOT NULL,
    match json NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT match_changes_kind_check CHECK ((kind = ANY (ARRAY['result'::text, 'corrected'::text, 'cleared'::text, 'moved'::text])))
);

CREATE TABLE public.matches (
    id uuid NOT NULL,
    tournament_id uuid NOT NULL,
    round integer NOT NULL,
    "position" integer NOT NULL,
    number integer,
    home_team_id uuid,
    away_team_id uuid,
    outcome text,
    home_score integer,
    away_score integer,
    shootout json,
    winner_team_id uuid,
    entered_at timestamp(3) with time zone,
    starts_at timestamp(3) with time zone,
    court integer,
    version integer NOT NULL,
    revision integer NOT NULL,
    CONSTRAINT matches_outcome_check CHECK ((outcome = ANY (ARRAY['played'::text, 'walkover'::text, 'withdrawal'::text, 'void'::text, 'bye'::text])))
);

CREATE TABLE public.memberships (
    team_id uuid NOT NULL,
    user_id uuid NOT NULL,
    joined_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.messages (
    id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    seq integer,
    sender_id uuid,
    client_id uuid NOT NULL,
    sealed_text bytea,
    image_id uuid,
    hidden boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);

CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;

CREATE TABLE public.moderators (
    user_id uuid NOT NULL
);

CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    batch_id uuid NOT NULL,
    user_id uuid NOT NULL,
    from_user_id uuid,
    kind text NOT NULL,
    subject jsonb NOT NULL,
    words jsonb NOT NULL,
    once_key text,
    read boolean DEFAULT false NOT NULL,
    pushed boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.password_resets (
    user_id uuid NOT NULL,
    code_hash bytea NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.pioneer_places (
    remaining integer NOT NULL
);

CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);

CREATE TABLE public.rejected_fingerprints (
    fingerprint bit(64) NOT NULL
);

CREATE TABLE public.reports (
    id uuid NOT NULL,
    reporter_id uuid,
    author_id uuid,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    content_id uuid,
    reason text NOT NULL,
    sealed_note bytea,
    sealed_evidence bytea,
    image_ids uuid[],
    status text DEFAULT 'open'::text NOT NULL,
    decision_id uuid,
    reminded boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    CONSTRAINT reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'actioned'::text, 'dismissed'::text]))),
    CONSTRAINT reports_target_type_check CHECK ((target_type = ANY (ARRAY['event'::text, 'message'::text, 'user'::text, 'image'::text])))
);

CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    family_hash bytea NOT NULL,
    access_hash bytea NOT NULL,
    refresh_hash bytea NOT NULL,
    refreshed_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.team_entries (
    id uuid NOT NULL,
    tournament_id uuid NOT NULL,
    team_id uuid NOT NULL,
    status text NOT NULL,
    turn bigint NOT NULL,
    seed integer,
    withdrawn boolean NOT NULL,
    CONSTRAINT team_entries_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'accepted'::text, 'rejected'::text])))
);

ALTER TABLE public.team_entries ALTER COLUMN turn ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.team_entries_turn_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.team_invites (
    team_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.team_links (
    token_hash bytea NOT NULL,
    team_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.team_removals (
    team_id uuid NOT NULL,
    user_id uuid NOT NULL
);

CREATE TABLE public.teams (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid,
    name text NOT NULL,
    sport text NOT NULL,
    photo_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    next_photo_id uuid
);

CREATE TABLE public.tournaments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    format text NOT NULL,
    status text DEFAULT 'entry'::text NOT NULL,
    match_minutes integer,
    spectator_token text,
    standings json DEFAULT '[]'::json NOT NULL,
    champion_team_id uuid,
    revision integer DEFAULT 0 NOT NULL,
    details_revision integer DEFAULT 0 NOT NULL,
    standings_revision integer DEFAULT 0 NOT NULL,
    draw_revision integer,
    changed_at timestamp(3) with time zone,
    CONSTRAINT tournaments_format_check CHECK ((format = ANY (ARRAY['knockout'::text, 'league'::text]))),
    CONSTRAINT tournaments_status_check CHECK ((status = ANY (ARRAY['entry'::text, 'running'::text, 'finished'::text, 'cancelled'::text])))
);

CREATE TABLE public.user_badges (
    user_id uuid NOT NULL,
    badge_code text NOT NULL,
    earned_at timestamp(3) with time zone NOT NULL,
    seen boolean DEFAULT false NOT NULL
);

CREATE TABLE public.users (
    id uuid NOT NULL,
    sealed_email bytea NOT NULL,
    email_index bytea NOT NULL,
    password_hash text NOT NULL,
    nickname text NOT NULL,
    region text NOT NULL,
    sealed_gender bytea,
    language text NOT NULL,
    invite_code text NOT NULL,
    invited_by uuid,
    status text DEFAULT 'active'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    avatar_id uuid,
    folded_nickname text GENERATED ALWAYS AS (public.fold_nickname(nickname)) STORED COLLATE pg_catalog."C",
    login_streak integer DEFAULT 0 NOT NULL,
    last_login_date date,
    muted_kinds text[] DEFAULT '{}'::text[] NOT NULL,
    next_avatar_id uuid,
    CONSTRAINT users_status_check CHECK ((status = ANY (ARRAY['active'::text, 'suspended'::text])))
);

ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);

INSERT INTO public.audit_log (id, moderator_id, action, target_id, user_id, created_at, sealed_note, in_force) VALUES
	('926e9f29-1d20-47eb-b08d-573a8daaa857', NULL, 'role.grant', '577edae4-2aed-4de7-9135-7f505c506203', '577edae4-2aed-4de7-9135-7f505c506203', '2026-11-14 01:40:00.773+00', NULL, false),
	('c45dcca9-ccc3-4edf-844d-839316e85496', '577edae4-2aed-4de7-9135-7f505c506203', 'message.hide', '9594332e-b584-4014-8513-d62ca5c9eb55', '1f3e41d1-6101-4885-9d21-ffe26951324a', '2026-11-14 01:40:00.88+00', '\x01cb7b7fbdc90f7581ae2457990d3954c29c8c5759ca76e532dd1da15e8d04c9b1c99df3f5774fc0414bc712fd24', true),
	('052ed77e-db12-40e5-8318-42ea0d54ae6f', '577edae4-2aed-4de7-9135-7f505c506203', 'user.suspend', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '2026-11-14 01:40:00.933+00', NULL, true);

INSERT INTO public.badge_types (code, measure, goal) VALUES
	('pioneer', 'signed-up-early', 1),
	('inviter', 'invites', 1),
	('connector', 'invites', 5),
	('ambassador', 'invites', 10),
	('debut', 'events-joined', 1),
	('regular', 'events-joined', 10),
	('veteran', 'events-joined', 50),
	('all-rounder', 'sports-joined', 3),
	('traveller', 'regions-joined', 2),
	('streak-3', 'login-streak', 3),
	('streak-7', 'login-streak', 7),
	('streak-30', 'login-streak', 30),
	('founder', 'team-created', 1),
	('teammate', 'team-joined', 1),
	('first-host', 'events-hosted', 1),
	('star-host', 'events-hosted', 10),
	('full-house', 'event-filled', 1),
	('challenger', 'team-drawn', 1),
	('champion', 'tournament-won', 1),
	('organiser', 'tournament-finished', 1),
	('scout', 'favourite-saved', 1);

INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('df91ec60-13a2-48ce-9c59-997edfc4d173', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '2026-11-14 01:40:00.734+00');

INSERT INTO public.console_sessions (token_hash, user_id, password_digest, expires_at) VALUES
	('\xe5d7467a1e6909cfd4900fcf5b4495fca0911ffede71c56c8ee43a29504eca0f', '577edae4-2aed-4de7-9135-7f505c506203', '\x2931ab55da1d4d7642a949c709891679921c37698dda9598ec23642ccedd49c2', '2026-11-14 13:40:00.847+00');

INSERT INTO public.conversation_members (conversation_id, user_id, muted, joined_seq, read_seq, opened_at) VALUES
	('2acc6e15-58d9-44d2-a75d-0972fb3af24d', '1f3e41d1-6101-4885-9d21-ffe26951324a', false, 0, 0, '2026-11-06 01:00:00.737+00'),
	('332074d3-63a8-40ad-9b22-eea7245ecae1', 'df91ec60-13a2-48ce-9c59-997edfc4d173', false, 0, 0, '2026-11-06 01:00:00.749+00'),
	('a053fea4-e928-45a0-b6ee-b67f594bc42e', '37b7540a-4f0f-4432-a799-39df1c80131c', false, 0, 0, '2026-11-06 01:00:00.765+00'),
	('fd6d7b64-1714-4ace-a366-ce058bf16262', '37b7540a-4f0f-4432-a799-39df1c80131c', false, 0, 0, '2026-11-06 01:00:00.776+00'),
	('0244c2b4-b93c-4c74-873e-ba75e02b29ab', '1f3e41d1-6101-4885-9d21-ffe26951324a', true, 0, 0, '2026-11-06 01:00:00.807+00'),
	('e7e32a10-f0dd-4960-94c5-d4e1d4573728', 'df91ec60-13a2-48ce-9c59-997edfc4d173', false, 0, 0, '2026-11-14 01:40:00.396+00'),
	('e7e32a10-f0dd-4960-94c5-d4e1d4573728', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', false, 0, 0, NULL),
	('0244c2b4-b93c-4c74-873e-ba75e02b29ab', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', false, 0, 4, '2026-11-06 01:00:00.718+00');

INSERT INTO public.conversations (id, team_id, first_user_id, second_user_id, last_seq) VALUES
	('2acc6e15-58d9-44d2-a75d-0972fb3af24d', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', NULL, NULL, 0),
	('332074d3-63a8-40ad-9b22-eea7245ecae1', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, NULL, 0),
	('a053fea4-e928-45a0-b6ee-b67f594bc42e', 'e441534a-03fb-58a1-5cd4-f18c899efedd', NULL, NULL, 0),
	('fd6d7b64-1714-4ace-a366-ce058bf16262', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', NULL, NULL, 0),
	('0244c2b4-b93c-4c74-873e-ba75e02b29ab', '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, NULL, 4),
	('e7e32a10-f0dd-4960-94c5-d4e1d4573728', NULL, 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 1);

INSERT INTO public.devices (session_id, token_index, sealed_token, platform) VALUES
	('93c64d93-7dff-4bc1-8dc5-0f526d4cbcfc', '\x5aad3b6e365bd3e465dfe504b0550c185a4802f4245b4239e064b46a1787f984', '\x01482cb252006e835cf1ed7c320be3a1d8257690ef77a3722972cb37340251ccb50a37bf3a1913', 'android'),
	('c9b114cb-05bf-4bc0-b1b6-1b010b31008b', '\x1b349be1637cb85fe38f1a5867f2f74f6b67786bd2634e8d8e1fe8801f5e73f3', '\x01f016916f8dadae0c800c900fef609ef0ee432118c75ce3ff866c905cb0e7b9d782ce829213bc44cebda05024af', 'web');

INSERT INTO public.entries (id, event_id, user_id, status, turn, created_at) OVERRIDING SYSTEM VALUE VALUES
	('6511181b-46d5-4d4b-b2ed-04830c3312d2', '0f4b2199-7108-8d42-5b0f-558ec915c8a4', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'joined', 1, '2026-11-06 01:00:01.194+00'),
	('17cc27c6-a70f-4229-bf35-853bc087df39', '72feaa40-b4cf-a335-eb39-c9140150a4cc', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'joined', 2, '2026-11-13 09:00:00.723+00'),
	('e74c7f2a-f4a4-441d-8879-11bed32e2111', '72feaa40-b4cf-a335-eb39-c9140150a4cc', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'joined', 3, '2026-11-13 09:00:00.735+00'),
	('e0f44138-a556-42e5-91f9-c20a9e5fe51d', '72feaa40-b4cf-a335-eb39-c9140150a4cc', '37b7540a-4f0f-4432-a799-39df1c80131c', 'waitlisted', 4, '2026-11-13 09:00:00.751+00'),
	('3ce016b5-0cc3-4bdb-ab50-614d891cd1b4', '95c23a02-aa9d-bd35-a17e-db0e8cb1e21a', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'joined', 5, '2026-11-13 09:00:00.79+00'),
	('33fdd626-9db9-45d7-9644-3077481987bd', '1a453803-3ea0-94b1-ac1a-f928c3fc3dd6', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'joined', 6, '2026-11-13 09:00:00.819+00');

INSERT INTO public.event_photos (event_id, image_id, "position") VALUES
	('72feaa40-b4cf-a335-eb39-c9140150a4cc', '740f269c-e4e0-4eb0-8d1a-3f3b99ea0ba6', 1);

INSERT INTO public.events (id, host_id, host_team_id, tournament_id, title, sport, starts_at, ends_at, venue_name, lat, lng, region, fee_yen, capacity, gender_condition, level_note, age_note, description, state, cancel_reason, hidden, reminded, joined_count, waitlist_count, created_at) VALUES
	('1a453803-3ea0-94b1-ac1a-f928c3fc3dd6', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, NULL, 'Riverside kickabout', 'futsal', '2026-11-23 00:00:00+00', '2026-11-23 02:00:00+00', 'Komazawa Gymnasium', 35.6247, 139.6606, 'tokyo', 1200, 2, 'any', NULL, NULL, 'Bring indoor shoes.', 'cancelled', 'The pitch is flooded.', false, false, 1, 0, '2026-11-13 09:00:00.808+00'),
	('f577e49b-4ff8-8210-d962-abb993c76633', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', NULL, NULL, 'Cheap watches', 'futsal', '2026-11-24 00:00:00+00', '2026-11-24 02:00:00+00', 'Komazawa Gymnasium', 35.6247, 139.6606, 'tokyo', 1200, 2, 'any', NULL, NULL, 'Bring indoor shoes.', 'open', NULL, false, false, 0, 0, '2026-11-13 09:00:00.851+00'),
	('14aacadd-73aa-4209-b7e1-46b3ff7738d3', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 'Komazawa Cup', 'futsal', '2026-11-14 01:00:00+00', '2026-11-14 15:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'open', NULL, false, false, 5, 0, '2026-11-13 09:00:00.421+00'),
	('908e76c7-1eea-4b2a-b122-bb490a1f80ec', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 'Komazawa League', 'futsal', '2026-11-14 01:00:00+00', '2026-11-14 15:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'open', NULL, false, false, 5, 0, '2026-11-13 09:00:00.254+00'),
	('c96719fc-fc85-401e-86ae-858e7dbbbaa5', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, '11e767f8-e8b6-7a7a-1303-0befee22a60b', 'Autumn League', 'futsal', '2026-11-07 01:00:00+00', '2026-11-07 15:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'finished', NULL, false, false, 3, 0, '2026-11-06 01:00:00.903+00'),
	('555a1b11-780e-4e18-a950-02e2cee8a3d7', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, '97eb397b-0b8f-6848-671c-67fecfbd947e', 'Autumn Cup', 'futsal', '2026-11-07 01:00:00+00', '2026-11-07 15:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'finished', NULL, false, false, 3, 0, '2026-11-06 01:00:01.041+00'),
	('0f4b2199-7108-8d42-5b0f-558ec915c8a4', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, NULL, 'Morning run', 'futsal', '2026-11-06 22:00:00+00', '2026-11-06 23:00:00+00', 'Komazawa Gymnasium', 35.6247, 139.6606, 'tokyo', 0, 2, 'any', NULL, NULL, 'Bring indoor shoes.', 'finished', NULL, false, false, 1, 0, '2026-11-06 01:00:01.167+00'),
	('e960f8e5-a40a-4e6e-9525-1cf3f8382356', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, '4dc473b6-416f-e5e3-f322-36f8f71a64c3', 'Winter Cup', 'futsal', '2026-11-28 01:00:00+00', '2026-11-29 08:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'open', NULL, false, false, 2, 0, '2026-11-13 09:00:00.054+00'),
	('36bae3a1-2c08-4e26-8463-47c8ec759eaf', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, '8f9c9519-ddad-280b-0a37-5b2a1065f79f', 'Rainy Cup', 'futsal', '2026-11-21 01:00:00+00', '2026-11-21 15:00:00+00', '駒沢体育館', 35.6247, 139.6606, 'tokyo', 0, 8, 'any', NULL, NULL, '', 'cancelled', NULL, false, false, 1, 0, '2026-11-13 09:00:00.183+00'),
	('72feaa40-b4cf-a335-eb39-c9140150a4cc', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, 'Friday night futsal', 'futsal', '2026-11-20 10:00:00+00', '2026-11-20 12:00:00+00', 'Komazawa Gymnasium', 35.6247, 139.6606, 'tokyo', 1200, 2, 'any', 'Beginners welcome', '18+', 'Bring indoor shoes.', 'open', NULL, false, false, 2, 1, '2026-11-13 09:00:00.703+00'),
	('95c23a02-aa9d-bd35-a17e-db0e8cb1e21a', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, NULL, '朝のバドミントン', 'badminton', '2026-11-22 00:00:00+00', '2026-11-22 02:00:00+00', '東京体育館', 35.6797, 139.7124, 'tokyo', 1200, 8, 'any', NULL, NULL, 'Bring indoor shoes.', 'open', NULL, false, false, 1, 0, '2026-11-13 09:00:00.762+00');

INSERT INTO public.favourites (id, user_id, region, sport, gender, notify, turn) OVERRIDING SYSTEM VALUE VALUES
	('4ba8dc90-385e-4da4-9826-2947adf19be1', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'tokyo', 'badminton', 'any', true, 1);

INSERT INTO public.images (id, uploader_id, sealed_file_name, status, flag, scan, kept_until, maybe_unused, created_at, hidden, reminded) VALUES
	('ac447bf6-60ee-47c0-890c-3459eff17ebf', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '\x013ae2523189473d103d0bd315167f332844dc1577660b2b7b0899d993ead2dfeff05d0c4319', 'approved', NULL, '{"verdict": "approve"}', '2026-11-06 01:01:00.539+00', false, '2026-11-06 01:00:00.368+00', false, false),
	('402b3677-be75-449c-932e-8bbaf98b7069', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '\x01463ca6a472f7ced2dc44d98bece76f41f7bd5b78295a35965ed99443e6ce324e9f90c4434c', 'approved', NULL, '{"verdict": "approve"}', '2026-11-06 01:01:00.718+00', false, '2026-11-06 01:00:00.618+00', false, false),
	('740f269c-e4e0-4eb0-8d1a-3f3b99ea0ba6', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '\x0193747f4125d7872b095624f315090ca431ab8aaf517c733a7924800da3769a2822c6116dc6', 'approved', NULL, '{"verdict": "approve"}', '2026-11-13 09:01:00.703+00', true, '2026-11-13 09:00:00.623+00', false, false),
	('cd4342b3-61d1-407a-a051-c4d7e827a0fa', '1f3e41d1-6101-4885-9d21-ffe26951324a', '\x01530f5bb700ebc0cebcb9c304d95f9fab371ca17b9502f5447c6e474dda8c9bb2a2e093f9ee', 'approved', NULL, '{"verdict": "approve"}', '2026-11-14 01:41:00.35+00', true, '2026-11-14 01:40:00.268+00', false, false),
	('1c4ad241-ad96-491c-973b-c2ba7f80fc67', '1f3e41d1-6101-4885-9d21-ffe26951324a', '\x01344ecfe6c57ba9387d992a5ce8d53fba1d4e9d080de328140531e02c50d91c2411e3babf6076', 'pending', 'unsure', '{"model": "doubter", "scores": {"Sexy": 0.62}, "verdict": "unsure"}', '2026-11-14 01:41:00.553+00', true, '2026-11-14 01:40:00.459+00', false, false),
	('d0fac1d8-7cec-49cc-9799-6ca718241d2c', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '\x0161970da03af8028490c01d2c559150cf40639b17a720f35683203a721236e673615df05bbdbd', 'rejected', 'unsure', '{"model": "doubter", "scores": {"Sexy": 0.62}, "verdict": "unsure"}', '2026-11-15 01:40:00.601+00', true, '2026-11-14 01:40:00.601+00', false, false);

INSERT INTO public.map_tallies (sport, side, y, x, region, for_teams, count, lat_sum, lng_sum, code_sum, west, south, east, north) VALUES
	('any', 0.25, 142, 558, 'tokyo', false, 3, 106.92909999999998, 419.0336, 5650605875, 139.6606, 35.6247, 139.7124, 35.6797),
	('any', 1, 35, 139, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 1, 35, 139, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.5, 71, 279, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.5, 71, 279, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.25, 142, 558, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.25, 142, 558, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.125, 284, 1117, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.125, 284, 1117, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.0625, 569, 2234, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.0625, 569, 2234, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.03125, 1139, 4469, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.03125, 1139, 4469, 'tokyo', true, 3, 106.8741, 418.98179999999996, 8435501586, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.125, 284, 1117, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.125, 284, 1117, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.0625, 569, 2234, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.0625, 569, 2234, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.03125, 1139, 4469, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.03125, 1139, 4469, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('badminton', 1, 35, 139, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('badminton', 0.5, 71, 279, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('badminton', 0.25, 142, 558, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('any', 0.125, 285, 1117, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('badminton', 0.125, 285, 1117, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('any', 0.0625, 570, 2235, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('badminton', 0.0625, 570, 2235, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('any', 0.03125, 1141, 4470, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('badminton', 0.03125, 1141, 4470, 'tokyo', false, 1, 35.6797, 139.7124, 26938151, 139.7124, 35.6797, 139.7124, 35.6797),
	('any', 1, 35, 139, 'tokyo', false, 3, 106.92909999999998, 419.0336, 5650605875, 139.6606, 35.6247, 139.7124, 35.6797),
	('futsal', 1, 35, 139, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('any', 0.5, 71, 279, 'tokyo', false, 3, 106.92909999999998, 419.0336, 5650605875, 139.6606, 35.6247, 139.7124, 35.6797),
	('futsal', 0.5, 71, 279, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247),
	('futsal', 0.25, 142, 558, 'tokyo', false, 2, 71.2494, 279.3212, 5623667724, 139.6606, 35.6247, 139.6606, 35.6247);

INSERT INTO public.match_changes (match_id, revision, kind, match, created_at) VALUES
	('92a10be3-901c-4f7a-83b3-38cf908b5d8b', 8, 'result', '{"id":"92a10be3-901c-4f7a-83b3-38cf908b5d8b","tournamentId":"11e767f8-e8b6-7a7a-1303-0befee22a60b","round":3,"position":0,"number":3,"homeTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","awayTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","status":"done","outcome":"played","homeScore":1,"awayScore":1,"shootout":null,"winnerTeamId":null,"enteredAt":"2026-11-07T01:05:00.060Z","startsAt":null,"court":null,"version":1}', '2026-11-07 01:05:00.06+00'),
	('8867a815-4eb3-419a-856a-28ffaf025a68', 9, 'result', '{"id":"8867a815-4eb3-419a-856a-28ffaf025a68","tournamentId":"11e767f8-e8b6-7a7a-1303-0befee22a60b","round":2,"position":0,"number":2,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","status":"done","outcome":"played","homeScore":2,"awayScore":0,"shootout":null,"winnerTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","enteredAt":"2026-11-07T01:10:00.085Z","startsAt":null,"court":null,"version":1}', '2026-11-07 01:10:00.085+00'),
	('5efe873f-bfe6-44d8-baac-773f8efe5dac', 10, 'result', '{"id":"5efe873f-bfe6-44d8-baac-773f8efe5dac","tournamentId":"11e767f8-e8b6-7a7a-1303-0befee22a60b","round":1,"position":0,"number":1,"homeTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"done","outcome":"played","homeScore":0,"awayScore":2,"shootout":null,"winnerTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","enteredAt":"2026-11-07T01:15:00.115Z","startsAt":null,"court":null,"version":1}', '2026-11-07 01:15:00.115+00'),
	('5e548700-9566-4d10-9742-0fae8027077c', 8, 'result', '{"id":"5e548700-9566-4d10-9742-0fae8027077c","tournamentId":"97eb397b-0b8f-6848-671c-67fecfbd947e","round":1,"position":1,"number":1,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"done","outcome":"played","homeScore":3,"awayScore":1,"shootout":null,"winnerTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","enteredAt":"2026-11-07T01:20:00.171Z","startsAt":null,"court":null,"version":1}', '2026-11-07 01:20:00.171+00'),
	('045fce4b-5aaa-4e17-8941-cc98ebd54154', 9, 'result', '{"id":"045fce4b-5aaa-4e17-8941-cc98ebd54154","tournamentId":"97eb397b-0b8f-6848-671c-67fecfbd947e","round":2,"position":0,"number":2,"homeTeamId":"20213f61-7c7d-5264-df9b-5ea8b2a82c32","awayTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","status":"done","outcome":"played","homeScore":2,"awayScore":1,"shootout":null,"winnerTeamId":"20213f61-7c7d-5264-df9b-5ea8b2a82c32","enteredAt":"2026-11-07T01:25:00.195Z","startsAt":null,"court":null,"version":3}', '2026-11-07 01:25:00.195+00'),
	('b0528c4f-1c6d-4ce7-b6d6-0ffa03dd7b91', 12, 'moved', '{"id":"b0528c4f-1c6d-4ce7-b6d6-0ffa03dd7b91","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":1,"position":0,"number":1,"homeTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:00:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.056+00'),
	('f10fcab7-028e-4512-85ca-168789a023a7', 12, 'moved', '{"id":"f10fcab7-028e-4512-85ca-168789a023a7","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":1,"position":1,"number":2,"homeTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","awayTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:00:00.000Z","court":2,"version":0}', '2026-11-14 00:30:00.056+00'),
	('b17a83f7-b782-465d-b2d9-bcf347bc50b1', 12, 'moved', '{"id":"b17a83f7-b782-465d-b2d9-bcf347bc50b1","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":2,"position":0,"number":3,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:20:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.056+00'),
	('39a0b78c-ef5a-4abc-8a79-570ba93e21ad', 12, 'moved', '{"id":"39a0b78c-ef5a-4abc-8a79-570ba93e21ad","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":2,"position":1,"number":4,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:20:00.000Z","court":2,"version":0}', '2026-11-14 00:30:00.056+00'),
	('fb2735d4-7d1d-49b8-a01b-7fda947b169b', 12, 'moved', '{"id":"fb2735d4-7d1d-49b8-a01b-7fda947b169b","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":3,"position":0,"number":5,"homeTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","awayTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:40:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.056+00'),
	('40461cb2-661a-4749-add8-2aa787b94390', 12, 'moved', '{"id":"40461cb2-661a-4749-add8-2aa787b94390","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":3,"position":1,"number":6,"homeTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","awayTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:40:00.000Z","court":2,"version":0}', '2026-11-14 00:30:00.056+00'),
	('aeed4185-a59d-4287-b7c2-55d205e86f45', 12, 'moved', '{"id":"aeed4185-a59d-4287-b7c2-55d205e86f45","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":4,"position":0,"number":7,"homeTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:00:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.056+00'),
	('bf70c2e9-1889-4aaf-b110-95a517a3bcd6', 12, 'moved', '{"id":"bf70c2e9-1889-4aaf-b110-95a517a3bcd6","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":4,"position":1,"number":8,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:00:00.000Z","court":2,"version":0}', '2026-11-14 00:30:00.056+00'),
	('77e75c4f-ff0c-4209-a1d8-5a95f20b8e08', 12, 'moved', '{"id":"77e75c4f-ff0c-4209-a1d8-5a95f20b8e08","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":5,"position":0,"number":9,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:20:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.056+00'),
	('75d2b48c-9a44-481a-930e-297795805e15', 12, 'moved', '{"id":"75d2b48c-9a44-481a-930e-297795805e15","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":5,"position":1,"number":10,"homeTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","awayTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:20:00.000Z","court":2,"version":0}', '2026-11-14 00:30:00.056+00'),
	('0fb367a0-38c9-4ca9-9615-82ccb627eb88', 12, 'moved', '{"id":"0fb367a0-38c9-4ca9-9615-82ccb627eb88","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":1,"position":1,"number":1,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T01:30:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.108+00'),
	('a73246cb-6200-40f3-9eff-40c86fc22001', 12, 'moved', '{"id":"a73246cb-6200-40f3-9eff-40c86fc22001","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":2,"position":0,"number":2,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":null,"status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:00:00.000Z","court":1,"version":1}', '2026-11-14 00:30:00.108+00'),
	('1dbe86b9-91bf-4f7f-9df3-1b5f5199e886', 12, 'moved', '{"id":"1dbe86b9-91bf-4f7f-9df3-1b5f5199e886","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":2,"position":1,"number":3,"homeTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","awayTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:30:00.000Z","court":1,"version":1}', '2026-11-14 00:30:00.108+00'),
	('4a669bae-b66b-42b2-b791-84068ac553f6', 12, 'moved', '{"id":"4a669bae-b66b-42b2-b791-84068ac553f6","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":3,"position":0,"number":4,"homeTeamId":null,"awayTeamId":null,"status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T03:00:00.000Z","court":1,"version":0}', '2026-11-14 00:30:00.108+00'),
	('bf70c2e9-1889-4aaf-b110-95a517a3bcd6', 13, 'result', '{"id":"bf70c2e9-1889-4aaf-b110-95a517a3bcd6","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":4,"position":1,"number":8,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"done","outcome":"played","homeScore":1,"awayScore":2,"shootout":null,"winnerTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","enteredAt":"2026-11-14T01:25:00.014Z","startsAt":"2026-11-14T02:00:00.000Z","court":2,"version":1}', '2026-11-14 01:25:00.014+00'),
	('bf70c2e9-1889-4aaf-b110-95a517a3bcd6', 14, 'corrected', '{"id":"bf70c2e9-1889-4aaf-b110-95a517a3bcd6","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":4,"position":1,"number":8,"homeTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"done","outcome":"played","homeScore":2,"awayScore":1,"shootout":null,"winnerTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","enteredAt":"2026-11-14T01:30:00.040Z","startsAt":"2026-11-14T02:00:00.000Z","court":2,"version":2}', '2026-11-14 01:30:00.04+00'),
	('b0528c4f-1c6d-4ce7-b6d6-0ffa03dd7b91', 15, 'result', '{"id":"b0528c4f-1c6d-4ce7-b6d6-0ffa03dd7b91","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":1,"position":0,"number":1,"homeTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","awayTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","status":"done","outcome":"played","homeScore":1,"awayScore":1,"shootout":null,"winnerTeamId":null,"enteredAt":"2026-11-14T01:35:00.075Z","startsAt":"2026-11-14T01:00:00.000Z","court":1,"version":1}', '2026-11-14 01:35:00.075+00'),
	('f10fcab7-028e-4512-85ca-168789a023a7', 16, 'result', '{"id":"f10fcab7-028e-4512-85ca-168789a023a7","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":1,"position":1,"number":2,"homeTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","awayTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","status":"done","outcome":"walkover","homeScore":3,"awayScore":0,"shootout":null,"winnerTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","enteredAt":"2026-11-14T01:35:00.097Z","startsAt":"2026-11-14T01:00:00.000Z","court":2,"version":1}', '2026-11-14 01:35:00.097+00'),
	('39a0b78c-ef5a-4abc-8a79-570ba93e21ad', 17, 'result', '{"id":"39a0b78c-ef5a-4abc-8a79-570ba93e21ad","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":2,"position":1,"number":4,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"done","outcome":"withdrawal","homeScore":3,"awayScore":0,"shootout":null,"winnerTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","enteredAt":null,"startsAt":"2026-11-14T01:20:00.000Z","court":2,"version":1}', '2026-11-14 01:35:00.113+00'),
	('40461cb2-661a-4749-add8-2aa787b94390', 17, 'result', '{"id":"40461cb2-661a-4749-add8-2aa787b94390","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":3,"position":1,"number":6,"homeTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","awayTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","status":"done","outcome":"withdrawal","homeScore":0,"awayScore":3,"shootout":null,"winnerTeamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","enteredAt":null,"startsAt":"2026-11-14T01:40:00.000Z","court":2,"version":1}', '2026-11-14 01:35:00.113+00'),
	('aeed4185-a59d-4287-b7c2-55d205e86f45', 17, 'result', '{"id":"aeed4185-a59d-4287-b7c2-55d205e86f45","tournamentId":"e7f60db9-0cc2-8152-00cb-687c595cc9a7","round":4,"position":0,"number":7,"homeTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"done","outcome":"withdrawal","homeScore":3,"awayScore":0,"shootout":null,"winnerTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","enteredAt":null,"startsAt":"2026-11-14T02:00:00.000Z","court":1,"version":1}', '2026-11-14 01:35:00.113+00'),
	('0fb367a0-38c9-4ca9-9615-82ccb627eb88', 13, 'result', '{"id":"0fb367a0-38c9-4ca9-9615-82ccb627eb88","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":1,"position":1,"number":1,"homeTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","awayTeamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","status":"done","outcome":"played","homeScore":2,"awayScore":2,"shootout":{"home":4,"away":3},"winnerTeamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","enteredAt":"2026-11-14T01:40:00.136Z","startsAt":"2026-11-14T01:30:00.000Z","court":1,"version":1}', '2026-11-14 01:40:00.136+00'),
	('1dbe86b9-91bf-4f7f-9df3-1b5f5199e886', 14, 'moved', '{"id":"1dbe86b9-91bf-4f7f-9df3-1b5f5199e886","tournamentId":"8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce","round":2,"position":1,"number":3,"homeTeamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","awayTeamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","status":"scheduled","outcome":null,"homeScore":null,"awayScore":null,"shootout":null,"winnerTeamId":null,"enteredAt":null,"startsAt":"2026-11-14T02:10:00.000Z","court":2,"version":1}', '2026-11-14 01:40:00.157+00');

INSERT INTO public.matches (id, tournament_id, round, "position", number, home_team_id, away_team_id, outcome, home_score, away_score, shootout, winner_team_id, entered_at, starts_at, court, version, revision) VALUES
	('92a10be3-901c-4f7a-83b3-38cf908b5d8b', '11e767f8-e8b6-7a7a-1303-0befee22a60b', 3, 0, 3, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'played', 1, 1, NULL, NULL, '2026-11-07 01:05:00.06+00', NULL, NULL, 1, 8),
	('8867a815-4eb3-419a-856a-28ffaf025a68', '11e767f8-e8b6-7a7a-1303-0befee22a60b', 2, 0, 2, '79a0768b-2c35-f4d9-0387-413b67941d0f', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'played', 2, 0, NULL, '79a0768b-2c35-f4d9-0387-413b67941d0f', '2026-11-07 01:10:00.085+00', NULL, NULL, 1, 9),
	('5efe873f-bfe6-44d8-baac-773f8efe5dac', '11e767f8-e8b6-7a7a-1303-0befee22a60b', 1, 0, 1, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'played', 0, 2, NULL, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', '2026-11-07 01:15:00.115+00', NULL, NULL, 1, 10),
	('4b4e9312-958a-4772-b259-d87a46acdaf4', '97eb397b-0b8f-6848-671c-67fecfbd947e', 1, 0, NULL, '20213f61-7c7d-5264-df9b-5ea8b2a82c32', NULL, 'bye', NULL, NULL, NULL, '20213f61-7c7d-5264-df9b-5ea8b2a82c32', NULL, NULL, NULL, 0, 7),
	('5e548700-9566-4d10-9742-0fae8027077c', '97eb397b-0b8f-6848-671c-67fecfbd947e', 1, 1, 1, 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'played', 3, 1, NULL, 'e441534a-03fb-58a1-5cd4-f18c899efedd', '2026-11-07 01:20:00.171+00', NULL, NULL, 1, 8),
	('045fce4b-5aaa-4e17-8941-cc98ebd54154', '97eb397b-0b8f-6848-671c-67fecfbd947e', 2, 0, 2, '20213f61-7c7d-5264-df9b-5ea8b2a82c32', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'played', 2, 1, NULL, '20213f61-7c7d-5264-df9b-5ea8b2a82c32', '2026-11-07 01:25:00.195+00', NULL, NULL, 3, 9),
	('b17a83f7-b782-465d-b2d9-bcf347bc50b1', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 2, 0, 3, '79a0768b-2c35-f4d9-0387-413b67941d0f', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 01:20:00+00', 1, 0, 12),
	('fb2735d4-7d1d-49b8-a01b-7fda947b169b', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 3, 0, 5, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'e441534a-03fb-58a1-5cd4-f18c899efedd', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 01:40:00+00', 1, 0, 12),
	('77e75c4f-ff0c-4209-a1d8-5a95f20b8e08', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 5, 0, 9, 'e441534a-03fb-58a1-5cd4-f18c899efedd', '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 02:20:00+00', 1, 0, 12),
	('75d2b48c-9a44-481a-930e-297795805e15', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 5, 1, 10, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 02:20:00+00', 2, 0, 12),
	('3d4df613-eb44-4499-b2b7-75731a8c86ef', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 1, 0, NULL, '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, 'bye', NULL, NULL, NULL, '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, NULL, NULL, 0, 11),
	('95ed5815-d1a1-4190-a453-d7a55d8f9cef', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 1, 2, NULL, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', NULL, 'bye', NULL, NULL, NULL, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', NULL, NULL, NULL, 0, 11),
	('20f6aa6a-ff4c-4001-9db4-75d97bb92250', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 1, 3, NULL, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, 'bye', NULL, NULL, NULL, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, NULL, NULL, 0, 11),
	('4a669bae-b66b-42b2-b791-84068ac553f6', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 3, 0, 4, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 03:00:00+00', 1, 0, 12),
	('bf70c2e9-1889-4aaf-b110-95a517a3bcd6', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 4, 1, 8, '79a0768b-2c35-f4d9-0387-413b67941d0f', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'played', 2, 1, NULL, '79a0768b-2c35-f4d9-0387-413b67941d0f', '2026-11-14 01:30:00.04+00', '2026-11-14 02:00:00+00', 2, 2, 14),
	('b0528c4f-1c6d-4ce7-b6d6-0ffa03dd7b91', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 1, 0, 1, 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'played', 1, 1, NULL, NULL, '2026-11-14 01:35:00.075+00', '2026-11-14 01:00:00+00', 1, 1, 15),
	('f10fcab7-028e-4512-85ca-168789a023a7', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 1, 1, 2, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'walkover', 3, 0, NULL, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', '2026-11-14 01:35:00.097+00', '2026-11-14 01:00:00+00', 2, 1, 16),
	('39a0b78c-ef5a-4abc-8a79-570ba93e21ad', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 2, 1, 4, 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'withdrawal', 3, 0, NULL, 'e441534a-03fb-58a1-5cd4-f18c899efedd', NULL, '2026-11-14 01:20:00+00', 2, 1, 17),
	('40461cb2-661a-4749-add8-2aa787b94390', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 3, 1, 6, 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'withdrawal', 0, 3, NULL, '79a0768b-2c35-f4d9-0387-413b67941d0f', NULL, '2026-11-14 01:40:00+00', 2, 1, 17),
	('aeed4185-a59d-4287-b7c2-55d205e86f45', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 4, 0, 7, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'withdrawal', 3, 0, NULL, 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, '2026-11-14 02:00:00+00', 1, 1, 17),
	('0fb367a0-38c9-4ca9-9615-82ccb627eb88', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 1, 1, 1, 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'played', 2, 2, '{"home":4,"away":3}', 'e441534a-03fb-58a1-5cd4-f18c899efedd', '2026-11-14 01:40:00.136+00', '2026-11-14 01:30:00+00', 1, 1, 13),
	('a73246cb-6200-40f3-9eff-40c86fc22001', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 2, 0, 2, '79a0768b-2c35-f4d9-0387-413b67941d0f', 'e441534a-03fb-58a1-5cd4-f18c899efedd', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 02:00:00+00', 1, 2, 13),
	('1dbe86b9-91bf-4f7f-9df3-1b5f5199e886', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 2, 1, 3, '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', NULL, NULL, NULL, NULL, NULL, NULL, '2026-11-14 02:10:00+00', 2, 1, 14);

INSERT INTO public.memberships (team_id, user_id, joined_at) VALUES
	('79a0768b-2c35-f4d9-0387-413b67941d0f', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '2026-11-06 01:00:00.718+00'),
	('1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', '1f3e41d1-6101-4885-9d21-ffe26951324a', '2026-11-06 01:00:00.737+00'),
	('b04a7a9c-188f-261e-d2ad-c64e89196b34', 'df91ec60-13a2-48ce-9c59-997edfc4d173', '2026-11-06 01:00:00.749+00'),
	('e441534a-03fb-58a1-5cd4-f18c899efedd', '37b7540a-4f0f-4432-a799-39df1c80131c', '2026-11-06 01:00:00.765+00'),
	('e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', '37b7540a-4f0f-4432-a799-39df1c80131c', '2026-11-06 01:00:00.776+00'),
	('79a0768b-2c35-f4d9-0387-413b67941d0f', '1f3e41d1-6101-4885-9d21-ffe26951324a', '2026-11-06 01:00:00.807+00');

INSERT INTO public.messages (id, conversation_id, seq, sender_id, client_id, sealed_text, image_id, hidden, created_at) VALUES
	('ea8d1e8f-a9bf-4934-8aff-341b878ca1ad', '0244c2b4-b93c-4c74-873e-ba75e02b29ab', 1, 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '9e497e8a-51a2-4d18-9afd-c3784c1b1a59', '\x01e44b231657e4e961c85423feca81f8b7882219cfacc3a6ee0185069f77da5686574a344df14427c4de2606bf599f8d', NULL, false, '2026-11-14 01:40:00.227+00'),
	('3d6b33be-a67f-448e-b4bd-5c61b28395ad', '0244c2b4-b93c-4c74-873e-ba75e02b29ab', 2, '1f3e41d1-6101-4885-9d21-ffe26951324a', '45e845ce-6114-47ad-8843-5524be365115', NULL, 'cd4342b3-61d1-407a-a051-c4d7e827a0fa', false, '2026-11-14 01:40:00.35+00'),
	('acf3d096-3a65-4e80-a6fd-290744938aaf', '0244c2b4-b93c-4c74-873e-ba75e02b29ab', 4, '1f3e41d1-6101-4885-9d21-ffe26951324a', 'a7b3a109-626e-461f-a521-d10ada99726a', '\x01a8ac850e0558fdd15d5030698c140d660efae1ce745619ad5faf90722afdc85bcdf7cd9fa19d90f07b1d0443', NULL, false, '2026-11-14 01:40:00.369+00'),
	('f0df0cea-603b-4b8c-9dde-ef185564c16d', 'e7e32a10-f0dd-4960-94c5-d4e1d4573728', 1, 'df91ec60-13a2-48ce-9c59-997edfc4d173', '3aae2aba-f453-480e-a6a9-238307bbd64c', '\x0174e7b0f5f126cc97ba9d5e29f282fc9f0100f59beae4df8385c754c31d9d5b0ac257ff915a1785637649ca7a559e04cd6578534c1ac57591d6b3b12282f9005de623b3', NULL, false, '2026-11-14 01:40:00.41+00'),
	('9594332e-b584-4014-8513-d62ca5c9eb55', '0244c2b4-b93c-4c74-873e-ba75e02b29ab', 3, '1f3e41d1-6101-4885-9d21-ffe26951324a', '875d22f4-7e1c-4784-98d1-7e97dc09304c', '\x0143e6158252aa25340778acc46dab6b9ee0c37bbaf448f506780aae795b5eebcf4f1e74371db998c82fd6', NULL, true, '2026-11-14 01:40:00.359+00');

INSERT INTO public.migrations (id, name, run_on) VALUES
	(1, '001_accounts', '2027-01-08 04:31:17.001017'),
	(2, '002_images', '2027-01-08 04:31:17.029802'),
	(3, '003_notifications', '2027-01-08 04:31:17.041634'),
	(4, '004_teams', '2027-01-08 04:31:17.06358'),
	(5, '005_tournaments', '2027-01-08 04:31:17.087654'),
	(6, '006_events', '2027-01-08 04:31:17.101033'),
	(7, '007_discovery', '2027-01-08 04:31:17.117974'),
	(8, '009_chat', '2027-01-08 04:31:17.131923'),
	(9, '010_console', '2027-01-08 04:31:17.142702'),
	(10, '011_reports', '2027-01-08 04:31:17.152803'),
	(11, '012_profile', '2027-01-08 04:31:17.163669'),
	(12, '013_image_releases', '2027-01-08 04:31:17.168586'),
	(13, '014_map_tallies', '2027-01-08 04:31:17.175391'),
	(14, '015_next_photos', '2027-01-08 04:31:17.183302'),
	(15, '016_day_maps', '2027-01-08 04:31:17.188027');

INSERT INTO public.moderators (user_id) VALUES
	('577edae4-2aed-4de7-9135-7f505c506203');

INSERT INTO public.notifications (id, batch_id, user_id, from_user_id, kind, subject, words, once_key, read, pushed, created_at) VALUES
	('e4bedb76-f5a7-4249-b275-665c74028a7e', 'cb066317-1670-4a91-be01-034c3fa61ff7', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-joined', '{"teamId": "79a0768b-2c35-f4d9-0387-413b67941d0f"}', '{"name": "Ren", "team": "Pandas"}', '79a0768b-2c35-f4d9-0387-413b67941d0f:1f3e41d1-6101-4885-9d21-ffe26951324a:2026-11-06', false, true, '2026-11-06 01:00:00.807+00'),
	('93b1530a-0b25-4de1-906a-64363edf22e3', 'c26440eb-d2f0-455e-9f66-557d886463b0', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-joined', '{"teamId": "79a0768b-2c35-f4d9-0387-413b67941d0f"}', '{"name": "Sho", "team": "Pandas"}', '79a0768b-2c35-f4d9-0387-413b67941d0f:37b7540a-4f0f-4432-a799-39df1c80131c:2026-11-06', false, true, '2026-11-06 01:00:00.839+00'),
	('234d7769-40a4-4d8e-966d-d73940b22261', '54905452-a510-45f5-a5fb-966f4ce76ec4', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'team-removed', '{}', '{"team": "Pandas"}', NULL, false, true, '2026-11-06 01:00:00.87+00'),
	('4f64dca7-bb1e-4e40-93dc-1a5aae5e243c', '7da8fab8-392e-487c-b68d-7564070febdd', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "team": "Pandas"}', NULL, false, true, '2026-11-06 01:00:00.943+00'),
	('ef63a744-b5e5-4a9b-910a-4929330ab9a2', 'c2c7316b-cc92-46cb-9201-5d99881a5c15', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-entered', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "team": "Dogs"}', '11e767f8-e8b6-7a7a-1303-0befee22a60b:1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', false, true, '2026-11-06 01:00:00.961+00'),
	('e0dce5ef-9b35-43fc-a96f-a28d65f7c8fc', 'c67742ab-8573-47f4-b95e-829e46c4399a', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "team": "Dogs"}', NULL, false, true, '2026-11-06 01:00:00.979+00'),
	('20d8032e-19c2-458d-93f6-373fdc7d6002', '78b47093-5a76-4c6b-88c5-29d1eb358c10', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'team-entered', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "team": "なにわFC"}', '11e767f8-e8b6-7a7a-1303-0befee22a60b:b04a7a9c-188f-261e-d2ad-c64e89196b34', false, true, '2026-11-06 01:00:01.005+00'),
	('0d4ece01-7742-41a5-acf8-340518cc228b', '1d4a607b-1e66-47f9-873e-a724945d785f', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'entry-accepted', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "team": "なにわFC"}', NULL, false, true, '2026-11-06 01:00:01.024+00'),
	('c06a093f-111c-43cd-ab7d-8f6c7f250619', '52eadbaf-07d6-4f43-a9a7-726e17b9f77a', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'team-entered', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Foxes"}', '97eb397b-0b8f-6848-671c-67fecfbd947e:20213f61-7c7d-5264-df9b-5ea8b2a82c32', false, true, '2026-11-06 01:00:01.061+00'),
	('cd02d89b-eccd-4ac0-94d7-8ac34696287a', '1378212a-5456-466f-92cb-08bf0518bc40', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'entry-accepted', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Foxes"}', NULL, false, true, '2026-11-06 01:00:01.079+00'),
	('3ebb22a1-8cdf-4409-93a4-fd0710c786a1', 'd2bee242-1d6e-4661-95cf-496775244597', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Owls"}', '97eb397b-0b8f-6848-671c-67fecfbd947e:e441534a-03fb-58a1-5cd4-f18c899efedd', false, true, '2026-11-06 01:00:01.094+00'),
	('0bcfa326-7e67-4637-b49e-326351178ca8', '2545220e-3c83-4c5f-86c5-b57ba1d2c436', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Owls"}', NULL, false, true, '2026-11-06 01:00:01.108+00'),
	('0776f107-aaeb-4623-ba8b-930dd596b5bf', 'b248436f-cab5-49bf-877d-aa2434c58a02', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Carps"}', '97eb397b-0b8f-6848-671c-67fecfbd947e:e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', false, true, '2026-11-06 01:00:01.124+00'),
	('c6ca2ae2-8066-41ff-affb-ea5006b5a6df', '78a4f2d5-d87a-4133-8a2f-31968035342b', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "team": "Carps"}', NULL, false, true, '2026-11-06 01:00:01.147+00'),
	('f4b46172-31de-4be3-8b24-efc959432a7c', '4329996c-b59b-4a83-a85d-0a57b3fb00ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'tournament-drawn', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League"}', NULL, false, true, '2026-11-07 01:00:00.016+00'),
	('2f282c2a-5c1a-46ff-929c-718bc895ddc5', '4329996c-b59b-4a83-a85d-0a57b3fb00ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'tournament-drawn', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League"}', NULL, false, true, '2026-11-07 01:00:00.016+00'),
	('52e74a05-c5ac-4a33-a4ee-69cc9504fc66', '4329996c-b59b-4a83-a85d-0a57b3fb00ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"away": "なにわFC", "home": "Pandas", "name": "Autumn League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:00:00.016+00'),
	('1ee351c4-f539-4568-8c22-1d47abe8a150', '4329996c-b59b-4a83-a85d-0a57b3fb00ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"away": "Dogs", "home": "なにわFC", "name": "Autumn League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:00:00.016+00'),
	('e9cd0327-9058-4c66-ae49-ca0e4db1955d', 'b66d13c6-e39c-4302-955f-1699e1dad6c6', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "number": 3, "winner": "—", "context": "result", "scoreline": "Dogs 1–1 Pandas"}', NULL, false, true, '2026-11-07 01:05:00.06+00'),
	('8c51d2d3-807b-4a30-877f-1f643f39ba39', 'b1da60bc-67b0-4acc-9287-bc52a8c20b82', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "number": 2, "winner": "Pandas", "context": "result", "scoreline": "Pandas 2–0 なにわFC"}', NULL, false, true, '2026-11-07 01:10:00.085+00'),
	('fe04be6b-b768-4bf8-b5e6-2a45d25f5e64', 'b1da60bc-67b0-4acc-9287-bc52a8c20b82', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'match-result', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "number": 2, "winner": "Pandas", "context": "result", "scoreline": "Pandas 2–0 なにわFC"}', NULL, false, true, '2026-11-07 01:10:00.085+00'),
	('15f62e60-a3a6-4d3e-956b-85e5f1f09f2a', '8bb7b4ed-4365-4bce-8aeb-5d24fbc8c879', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'tournament-drawn', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup"}', NULL, false, true, '2026-11-07 01:15:00.139+00'),
	('f7373fcf-ed2f-4b93-acf1-65f80cb0075b', '8bb7b4ed-4365-4bce-8aeb-5d24fbc8c879', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'tournament-drawn', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup"}', NULL, false, true, '2026-11-07 01:15:00.139+00'),
	('39486cc1-1d7d-45f8-b3f6-515830dae397', '8bb7b4ed-4365-4bce-8aeb-5d24fbc8c879', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"away": "Carps", "home": "Owls", "name": "Autumn Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:15:00.139+00'),
	('4292b88b-21df-4010-bdcf-ad5f27f6c640', 'f80597bd-eeb4-4aef-bbf1-f1837c395c16', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Owls"}', '4dc473b6-416f-e5e3-f322-36f8f71a64c3:e441534a-03fb-58a1-5cd4-f18c899efedd', false, true, '2026-11-13 09:00:00.091+00'),
	('7b2f3606-73ba-47bf-8f63-7c02bc680e8c', 'c670be71-f9c6-4823-bd19-f945ae73d021', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Owls"}', NULL, false, true, '2026-11-13 09:00:00.102+00'),
	('1e97fe53-c914-47d3-ba82-eabacf5a8fa9', 'f572272b-8461-4885-8383-9b3dfaf963bf', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-entered', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Dogs"}', '4dc473b6-416f-e5e3-f322-36f8f71a64c3:1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', false, true, '2026-11-13 09:00:00.133+00'),
	('c06206db-57e5-434d-9caf-976adb51cdaf', '926dce02-8ca6-4882-8389-a23fb427686a', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-entered', '{"tournamentId": "8f9c9519-ddad-280b-0a37-5b2a1065f79f"}', '{"name": "Rainy Cup", "team": "Dogs"}', '8f9c9519-ddad-280b-0a37-5b2a1065f79f:1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', false, true, '2026-11-13 09:00:00.204+00'),
	('ce804a35-006c-4347-86d5-3008cff0d2c9', 'a880608e-8ed4-4a69-9b5a-8808118789a2', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "8f9c9519-ddad-280b-0a37-5b2a1065f79f"}', '{"name": "Rainy Cup", "team": "Dogs"}', NULL, false, true, '2026-11-13 09:00:00.22+00'),
	('d6e48381-3e09-4ee7-a860-371a0eead2ee', '5e26a59a-6035-4725-a47e-20fdcb8b1b39', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'tournament-cancelled', '{"tournamentId": "8f9c9519-ddad-280b-0a37-5b2a1065f79f"}', '{"name": "Rainy Cup"}', NULL, false, true, '2026-11-13 09:00:00.236+00'),
	('3aabef1c-4781-4f77-aa43-b211ec5c8cac', '4329996c-b59b-4a83-a85d-0a57b3fb00ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"away": "Dogs", "home": "なにわFC", "name": "Autumn League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:00:00.016+00'),
	('8b9efa19-6338-4e54-980b-d8dd92bccc68', '0590ebfe-d5d4-474f-bf55-6b286328d82b', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "number": 1, "winner": "Dogs", "context": "result", "scoreline": "なにわFC 0–2 Dogs"}', NULL, false, true, '2026-11-07 01:15:00.115+00'),
	('05f04ac9-0498-4965-b12d-24855dc22b82', '0590ebfe-d5d4-474f-bf55-6b286328d82b', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'match-result', '{"tournamentId": "11e767f8-e8b6-7a7a-1303-0befee22a60b"}', '{"name": "Autumn League", "number": 1, "winner": "Dogs", "context": "result", "scoreline": "なにわFC 0–2 Dogs"}', NULL, false, true, '2026-11-07 01:15:00.115+00'),
	('8b876f0a-6724-444e-931f-5d4495d6abe0', '0a0feed4-16b1-4c01-886e-95e2a53f6892', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "number": 1, "winner": "Owls", "context": "result", "scoreline": "Owls 3–1 Carps"}', NULL, false, true, '2026-11-07 01:20:00.171+00'),
	('0097c18c-2b8d-456d-a1d4-d1c1cd9bb8ff', '0a0feed4-16b1-4c01-886e-95e2a53f6892', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"away": "Owls", "home": "Foxes", "name": "Autumn Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:20:00.171+00'),
	('8d99393b-ab26-4039-be3c-496ade58c279', '0a0feed4-16b1-4c01-886e-95e2a53f6892', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"away": "Owls", "home": "Foxes", "name": "Autumn Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-07 01:20:00.171+00'),
	('e27dece4-28c3-4485-bee8-1037490df984', 'ca85f123-ed49-4c2f-8414-074a5a37da25', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "number": 2, "winner": "Foxes", "context": "result", "scoreline": "Foxes 2–1 Owls"}', NULL, false, true, '2026-11-07 01:25:00.195+00'),
	('bb595616-13f6-4444-9416-c0d7e2722db7', 'ca85f123-ed49-4c2f-8414-074a5a37da25', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'match-result', '{"tournamentId": "97eb397b-0b8f-6848-671c-67fecfbd947e"}', '{"name": "Autumn Cup", "number": 2, "winner": "Foxes", "context": "result", "scoreline": "Foxes 2–1 Owls"}', NULL, false, true, '2026-11-07 01:25:00.195+00'),
	('814cd06e-5519-4e99-9c56-8ddc9fde1fdd', '3b35d4e8-448c-4948-a3c8-cb2bd9312afb', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Pandas"}', NULL, false, true, '2026-11-13 09:00:00.075+00'),
	('c97e2b5d-63b7-4531-9670-4adb128f34ac', '168baee2-d1b6-4557-a8fd-d4f32cefa631', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Carps"}', '4dc473b6-416f-e5e3-f322-36f8f71a64c3:e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', false, true, '2026-11-13 09:00:00.15+00'),
	('846338da-60ba-4e3b-b402-06f3411b4c13', '8886d144-4988-48e0-8acb-ed55c006454e', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-rejected', '{"tournamentId": "4dc473b6-416f-e5e3-f322-36f8f71a64c3"}', '{"name": "Winter Cup", "team": "Carps"}', NULL, false, true, '2026-11-13 09:00:00.16+00'),
	('67530bb7-346f-4db9-a2b5-9dab747e58b6', '4516db30-5524-4d94-a3eb-00c26d1c1d76', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'team-invited', '{"teamId": "79a0768b-2c35-f4d9-0387-413b67941d0f"}', '{"team": "Pandas"}', '79a0768b-2c35-f4d9-0387-413b67941d0f:2026-11-13', false, true, '2026-11-13 09:00:00.865+00'),
	('f9dab2de-a855-4ad3-84e5-0eef5c87c392', '69cde076-43af-4aae-8c48-9cb789972b2b', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Pandas"}', NULL, false, true, '2026-11-13 09:00:00.285+00'),
	('be5f7fed-cbec-447e-b4f9-3102ee2739c1', '41a2ffbe-0e45-4a9c-8384-ce6f41bf9527', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-entered', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Dogs"}', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7:1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', false, true, '2026-11-13 09:00:00.297+00'),
	('c8f6a32a-0aef-4e70-b52a-4e8536b7f717', 'fc7b1504-6741-4568-817a-a7d4c672db53', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Dogs"}', NULL, false, true, '2026-11-13 09:00:00.307+00'),
	('46380e50-b240-40e9-86aa-e06a92c0abd3', '3ca64404-9f38-4207-ba16-400153252b7a', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'team-entered', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "なにわFC"}', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7:b04a7a9c-188f-261e-d2ad-c64e89196b34', false, true, '2026-11-13 09:00:00.329+00'),
	('1777ef23-e73c-4ee3-8507-b62629060ade', 'e80ac734-71ea-4d8c-8e7a-2794afe0f135', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'entry-accepted', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "なにわFC"}', NULL, false, true, '2026-11-13 09:00:00.344+00'),
	('e5485e77-f43f-46d9-b003-e97241fbf836', '033761f3-44c4-4998-b54b-f46ebecb536e', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Carps"}', NULL, false, true, '2026-11-13 09:00:00.406+00'),
	('45157963-a2aa-4b41-be51-083ac70a42b4', '8180e996-c26c-4873-955d-ab5038ea53dd', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Pandas"}', NULL, false, true, '2026-11-13 09:00:00.448+00'),
	('a7dddff2-dda3-4099-83d5-c44f2807b9bd', '25b78d5f-11e9-45d5-9e58-3145be16a4ec', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'team-entered', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "なにわFC"}', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce:b04a7a9c-188f-261e-d2ad-c64e89196b34', false, true, '2026-11-13 09:00:00.49+00'),
	('51866990-b4d4-41b8-99ca-84e01aba2537', 'c8b6069a-5c75-49b9-909e-c8ea10511fa2', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Owls"}', NULL, false, true, '2026-11-13 09:00:00.538+00'),
	('63d62ef0-b5ac-4b1e-b8cf-7a256ad38e84', 'f270991a-8d20-4566-8051-2856586b4729', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'report-resolved', '{}', '{"context": "actioned", "createdAt": "2026-11-14T01:40:00.921Z"}', NULL, false, true, '2026-11-14 01:40:00.933+00'),
	('ea1adf4a-f223-44e1-a0a1-ce18428fdf0e', '797b2a64-55e9-4ca4-b355-18736dd2c22c', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Owls"}', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7:e441534a-03fb-58a1-5cd4-f18c899efedd', false, true, '2026-11-13 09:00:00.361+00'),
	('b6f28b8b-da8a-4b55-9827-432fc748c704', 'cbf701a7-1fd0-4c5a-ad86-842997634a0a', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Owls"}', NULL, false, true, '2026-11-13 09:00:00.381+00'),
	('00c34c60-ea5d-4f92-b6d7-34f494d7730d', 'a41882b3-684c-43fd-9113-1ed90fd6c2f3', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "team": "Carps"}', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7:e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', false, true, '2026-11-13 09:00:00.394+00'),
	('18783256-d7cd-4e03-a207-10c7714367ce', 'a1adef91-86a5-4a71-b3dd-39705fde47e4', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'entry-accepted', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "なにわFC"}', NULL, false, true, '2026-11-13 09:00:00.506+00'),
	('379d9dda-ab6b-4843-b197-8160f3fc4e07', 'ac2b226d-e92a-48f3-9c87-8b6623fde188', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Carps"}', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce:e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', false, true, '2026-11-13 09:00:00.555+00'),
	('9bea5540-3180-45c6-b47b-51bf7fc6aa02', '7fe44143-8bc0-4476-b3b6-7f69edca83ed', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'entry-accepted', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Carps"}', NULL, false, true, '2026-11-13 09:00:00.577+00'),
	('e0772daa-4e25-4e3b-9e8b-aab11d477d0c', 'f88319a5-4c2a-4fc2-a7ef-6a9e82cef4f8', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'event-cancelled', '{"eventId": "1a453803-3ea0-94b1-ac1a-f928c3fc3dd6"}', '{"title": "Riverside kickabout", "reason": "The pitch is flooded.", "context": "reason", "startsAt": "2026-11-23T00:00:00.000Z"}', NULL, false, true, '2026-11-13 09:00:00.827+00'),
	('75323a03-bc5d-4379-81f3-c1f15a74f572', '148fd12c-21bd-44ec-94b3-9e3e2c30726e', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": 1, "context": "court", "startsAt": "2026-11-14T02:30:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.108+00'),
	('047c4e9a-f187-4b52-bb42-e68d8bf34909', '148fd12c-21bd-44ec-94b3-9e3e2c30726e', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": 1, "context": "court", "startsAt": "2026-11-14T02:30:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.108+00'),
	('7c3f7c25-fbee-4f30-bbf8-fae85518b843', '148fd12c-21bd-44ec-94b3-9e3e2c30726e', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "Carps", "home": "Owls", "name": "Komazawa Cup", "court": 1, "context": "court", "startsAt": "2026-11-14T01:30:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.108+00'),
	('db7c63c5-1f87-497b-9bad-6ab6b9ab8684', 'de716f71-998d-4882-b471-e54556b66300', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 8, "winner": "Dogs", "context": "result", "scoreline": "Pandas 1–2 Dogs"}', NULL, false, true, '2026-11-14 01:25:00.014+00'),
	('a3353a80-87d2-451c-87a9-554c5f43464a', '768d286f-9077-4231-9052-5fbeb57a1ec3', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 1, "winner": "—", "context": "result", "scoreline": "Carps 1–1 Dogs"}', NULL, false, true, '2026-11-14 01:35:00.075+00'),
	('4efc63f5-545e-42de-b885-5e04d0fde84f', '768d286f-9077-4231-9052-5fbeb57a1ec3', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 1, "winner": "—", "context": "result", "scoreline": "Carps 1–1 Dogs"}', NULL, false, true, '2026-11-14 01:35:00.075+00'),
	('fdcdb9d9-4c16-4ba7-9c39-04d5e172c4e5', '768d286f-9077-4231-9052-5fbeb57a1ec3', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "Dogs", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:40:00.000Z"}', NULL, false, true, '2026-11-14 01:35:00.075+00'),
	('56c69713-aca5-4b89-b68c-3189c7ac26d6', '768d286f-9077-4231-9052-5fbeb57a1ec3', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Carps", "home": "Owls", "name": "Komazawa League", "court": 2, "context": "court", "startsAt": "2026-11-14T01:20:00.000Z"}', NULL, false, true, '2026-11-14 01:35:00.075+00'),
	('8b7c9601-aa12-4dd1-a2cc-7c0fc2bee3d1', '073ee9ce-8c21-4c30-8581-876f251fe3b9', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 2, "winner": "なにわFC", "context": "walkover", "scoreline": "なにわFC 3–0 Owls"}', NULL, false, true, '2026-11-14 01:35:00.097+00'),
	('e1f75cf2-8c67-4d4a-af30-ef0502b15278', '073ee9ce-8c21-4c30-8581-876f251fe3b9', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 2, "winner": "なにわFC", "context": "walkover", "scoreline": "なにわFC 3–0 Owls"}', NULL, false, true, '2026-11-14 01:35:00.097+00'),
	('d2f6e74a-34b3-4502-bfaf-e93909f62ccb', '073ee9ce-8c21-4c30-8581-876f251fe3b9', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "なにわFC", "home": "Pandas", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:20:00.000Z"}', NULL, false, true, '2026-11-14 01:35:00.097+00'),
	('913f46a6-9e37-47db-9562-e5caa718ff3f', 'ce1b7a8d-761c-4e00-9f08-3b87fa7b303d', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'team-entered', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Dogs"}', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce:1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', false, true, '2026-11-13 09:00:00.462+00'),
	('ba9a1fd4-3a35-43a7-bac5-3b0f367d1d20', '8e6c3da9-c1a9-4b49-ba51-d4111a9ed1e5', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'entry-accepted', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Dogs"}', NULL, false, true, '2026-11-13 09:00:00.476+00'),
	('3044c720-8193-42ab-ab68-43fdf13bd05e', 'bcf1ed72-ffeb-4853-b496-85149864a43d', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '37b7540a-4f0f-4432-a799-39df1c80131c', 'team-entered', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "team": "Owls"}', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce:e441534a-03fb-58a1-5cd4-f18c899efedd', false, true, '2026-11-13 09:00:00.514+00'),
	('e02349de-61ae-4788-a292-f7bff523350f', '3440c25d-f6f3-4ba2-a71e-4db8f1f3687f', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'favourite-match', '{"eventId": "95c23a02-aa9d-bd35-a17e-db0e8cb1e21a"}', '{"title": "朝のバドミントン", "startsAt": "2026-11-22T00:00:00.000Z"}', '95c23a02-aa9d-bd35-a17e-db0e8cb1e21a', false, true, '2026-11-13 09:00:00.772+00'),
	('9a9b1f02-4675-40ed-8137-bdab7f83a64a', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'tournament-drawn', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League"}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('c5503ad5-472e-4b09-ac74-85b2c0ab0b03', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'tournament-drawn', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League"}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('ead88681-1796-4906-8ae6-870456b31753', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'tournament-drawn', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League"}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('6ac248d1-0e1a-4352-8242-0802531e2bcf', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "なにわFC", "home": "Pandas", "name": "Komazawa League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('d995858f-b0e1-47b8-a479-d26fb5d59d6b', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Dogs", "home": "Carps", "name": "Komazawa League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('46bf1d9f-527d-4873-9fac-3d90af2bcdc8', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Dogs", "home": "Carps", "name": "Komazawa League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('8571f817-80cf-4ac3-b35f-9efab044a1a0', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "なにわFC", "name": "Komazawa League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('b8457cfb-e409-4930-b0ee-714fe61dc088', 'a9b40e05-e7df-4a11-8fce-a5ee14298343', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "なにわFC", "name": "Komazawa League", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.029+00'),
	('348df48d-47f2-462c-92c8-8b43c560b05f', '50c6a30e-8e00-4656-9a66-77bda80335e9', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'tournament-drawn', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup"}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('e64d3340-c8ee-456e-910e-6f59994fb4d6', '50c6a30e-8e00-4656-9a66-77bda80335e9', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'tournament-drawn', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup"}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('a8516754-cc0a-49de-906e-c8cc2ba857bb', '50c6a30e-8e00-4656-9a66-77bda80335e9', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'tournament-drawn', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup"}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('3a512bd5-3100-4a25-b687-9df5cbe5cb23', '50c6a30e-8e00-4656-9a66-77bda80335e9', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('86ad1923-f693-4c64-93e3-8120bb3b0f05', '50c6a30e-8e00-4656-9a66-77bda80335e9', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('413b5ca7-072c-48ba-8a44-6c0cb7c9b8c2', '50c6a30e-8e00-4656-9a66-77bda80335e9', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "Carps", "home": "Owls", "name": "Komazawa Cup", "court": null, "context": null, "startsAt": null}', NULL, false, true, '2026-11-14 00:30:00.086+00'),
	('220c1153-52fb-4ea5-b8f1-129846c8ba0f', 'b82343d7-a97f-4640-9637-3eb7fdfca672', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 8, "winner": "Pandas", "context": "corrected", "scoreline": "Pandas 2–1 Dogs"}', NULL, false, true, '2026-11-14 01:30:00.04+00'),
	('a22c1b7c-9caa-486a-824f-8e569ca3137b', 'cb488fb3-de32-447e-a7ff-5fcbcdb25cb5', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 4, "winner": "Owls", "context": "walkover", "scoreline": "Owls 3–0 Carps"}', NULL, false, true, '2026-11-14 01:35:00.113+00'),
	('5bc27d35-a54a-4b20-8dcf-82ccb10557cc', 'cb488fb3-de32-447e-a7ff-5fcbcdb25cb5', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 6, "winner": "Pandas", "context": "walkover", "scoreline": "Carps 0–3 Pandas"}', NULL, false, true, '2026-11-14 01:35:00.113+00'),
	('fc78da01-eac9-4e49-899a-9efd4dbf1a92', 'cb488fb3-de32-447e-a7ff-5fcbcdb25cb5', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'match-result', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"name": "Komazawa League", "number": 7, "winner": "なにわFC", "context": "walkover", "scoreline": "なにわFC 3–0 Carps"}', NULL, false, true, '2026-11-14 01:35:00.113+00'),
	('458c6923-ca70-4b5f-8782-de89571c6511', 'cb488fb3-de32-447e-a7ff-5fcbcdb25cb5', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "Dogs", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:40:00.000Z"}', NULL, false, true, '2026-11-14 01:35:00.113+00'),
	('7720c318-f997-4715-9623-b83ade50dba6', '815d9e20-3c65-45d0-a8c3-6b3885be06fe', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'match-result', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"name": "Komazawa Cup", "number": 1, "winner": "Owls", "context": "result", "scoreline": "Owls 2–2 (4–3) Carps"}', NULL, false, true, '2026-11-14 01:40:00.136+00'),
	('00a96a1f-102a-49a0-bebf-29d3fe4d3ce3', '815d9e20-3c65-45d0-a8c3-6b3885be06fe', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "Owls", "home": "Pandas", "name": "Komazawa Cup", "court": 1, "context": "court", "startsAt": "2026-11-14T02:00:00.000Z"}', NULL, false, true, '2026-11-14 01:40:00.136+00'),
	('b4628dea-89a1-46f1-9b6f-cab6c86252eb', '3dc68428-7e12-4a1a-8f0b-78cdedc3bb42', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', NULL, 'image-rejected', '{}', '{}', NULL, false, true, '2026-11-14 01:40:00.685+00'),
	('133b77f5-8107-453d-b020-e4459bbcfee9', '52c65549-c738-4f00-aa10-1b8d1ea87c7f', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "なにわFC", "home": "Pandas", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:20:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.056+00'),
	('759ba4bd-21e4-4538-a2b1-16ac24b50667', '52c65549-c738-4f00-aa10-1b8d1ea87c7f', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Dogs", "home": "Carps", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:00:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.056+00'),
	('32060fdd-31f6-404d-b832-1d97ab55869c', '52c65549-c738-4f00-aa10-1b8d1ea87c7f', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Dogs", "home": "Carps", "name": "Komazawa League", "court": 1, "context": "court", "startsAt": "2026-11-14T01:00:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.056+00'),
	('18092c29-0afd-463b-9180-d6ce9d54b7f1', '52c65549-c738-4f00-aa10-1b8d1ea87c7f', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "なにわFC", "name": "Komazawa League", "court": 2, "context": "court", "startsAt": "2026-11-14T01:00:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.056+00'),
	('85f30b44-83d5-43b5-8f66-603692612656', '52c65549-c738-4f00-aa10-1b8d1ea87c7f', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Owls", "home": "なにわFC", "name": "Komazawa League", "court": 2, "context": "court", "startsAt": "2026-11-14T01:00:00.000Z"}', NULL, false, true, '2026-11-14 00:30:00.056+00'),
	('cde0dab3-4911-42cf-8b71-b24da46e54ae', '073ee9ce-8c21-4c30-8581-876f251fe3b9', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "e7f60db9-0cc2-8152-00cb-687c595cc9a7"}', '{"away": "Carps", "home": "Owls", "name": "Komazawa League", "court": 2, "context": "court", "startsAt": "2026-11-14T01:20:00.000Z"}', NULL, false, true, '2026-11-14 01:35:00.097+00'),
	('0bc9293f-23c6-4763-87e7-11f4953a8cf0', '815d9e20-3c65-45d0-a8c3-6b3885be06fe', '37b7540a-4f0f-4432-a799-39df1c80131c', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "Owls", "home": "Pandas", "name": "Komazawa Cup", "court": 1, "context": "court", "startsAt": "2026-11-14T02:00:00.000Z"}', NULL, false, true, '2026-11-14 01:40:00.136+00'),
	('833912cf-acbd-418d-b31e-b4049e5fd64f', '11f263c7-f987-4739-a9bd-8a0f91ec5699', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": 2, "context": "court", "startsAt": "2026-11-14T02:10:00.000Z"}', NULL, false, true, '2026-11-14 01:40:00.157+00'),
	('f76f98af-02dc-4308-bba7-fc31ef546295', '11f263c7-f987-4739-a9bd-8a0f91ec5699', 'df91ec60-13a2-48ce-9c59-997edfc4d173', NULL, 'next-match', '{"tournamentId": "8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce"}', '{"away": "なにわFC", "home": "Dogs", "name": "Komazawa Cup", "court": 2, "context": "court", "startsAt": "2026-11-14T02:10:00.000Z"}', NULL, false, true, '2026-11-14 01:40:00.157+00'),
	('ed3ab7c7-9b72-4682-94de-872caac03b92', '1ed632c1-b820-47ae-ac99-8080e5b169e7', '1f3e41d1-6101-4885-9d21-ffe26951324a', NULL, 'content-hidden', '{}', '{"context": "message"}', NULL, false, true, '2026-11-14 01:40:00.88+00'),
	('7b876567-bb77-4f22-9635-8b37bbf52dc8', 'e2d7e236-7dd1-4314-bb5e-fb8a47e7f354', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', NULL, 'report-resolved', '{}', '{"context": "actioned", "createdAt": "2026-11-14T01:40:00.868Z"}', NULL, false, true, '2026-11-14 01:40:00.88+00');

INSERT INTO public.password_resets (user_id, code_hash, tries, expires_at) VALUES
	('37b7540a-4f0f-4432-a799-39df1c80131c', '\x656104f66d158bdc1a7c9ca16b6f4a512e62d2efc7da79f8a6c621be96670b9d', 0, '2026-11-14 01:50:35.893+00');

INSERT INTO public.pioneer_places (remaining) VALUES
	(994);

INSERT INTO public.rate_limits (key, points, expire) VALUES
	('sign-in-ip:20088cc3788e1df1c24b002410a0d2998cd19c2532e218f4c2564e5a4a74ed99', 1, 1799383581167),
	('reset-ip:20088cc3788e1df1c24b002410a0d2998cd19c2532e218f4c2564e5a4a74ed99', 1, 1799386316234),
	('reset:13952fdf32602d40359413791cfd4bc4e62cb96741c0857824734f643044bf9d', 1, 1799386316239);

INSERT INTO public.rejected_fingerprints (fingerprint) VALUES
	(B'1111001011010010010010001100100101110010100100101100000100110000'),
	(B'0000110111010010101101101100110110001101100100100011011011111111');

INSERT INTO public.reports (id, reporter_id, author_id, target_type, target_id, content_id, reason, sealed_note, sealed_evidence, image_ids, status, decision_id, reminded, created_at, resolved_at) VALUES
	('3832009d-578f-4ba4-be4e-941027466268', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'message', '9594332e-b584-4014-8513-d62ca5c9eb55', '9594332e-b584-4014-8513-d62ca5c9eb55', 'spam', '\x01eae497cbd2fd9529778eb3ca006a5bb9aff9e1909309654e7e3792f9f5a3a2b545896196', '\x01d4b8f0f7c150a8c14389499b259548bada7987f1a7e8941c8f9220d3b77f54484fb9e83fe43d4130c784940b4249238e4501f64db86c06bf1be379dc151da7b72d54ee26ef0e39df77c72c9c1043e92691', '{}', 'actioned', 'c45dcca9-ccc3-4edf-844d-839316e85496', false, '2026-11-14 01:40:00.868+00', '2026-11-14 01:40:00.88+00'),
	('a95f1565-feae-48d1-b3f0-d03525122976', '1f3e41d1-6101-4885-9d21-ffe26951324a', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', 'event', 'f577e49b-4ff8-8210-d962-abb993c76633', 'f577e49b-4ff8-8210-d962-abb993c76633', 'spam', NULL, '\x01e60a61377a4386abadbf48aba5bde42e3653d933326af81099b4f020a014914a25850dbbb166b42e74f63c413de0bb3220ac8e9fc7245f5f8d27263dabc968cc9bd54450ce28b87d4b9ec9c325ec131cbdf86f53164fb2db14dccef1a9db97a7ddf9cffa1f0e4bd293065dc414eadbc28f5841d49bb1216f1760d80e5d5878f832bed3', '{}', 'actioned', '052ed77e-db12-40e5-8318-42ea0d54ae6f', false, '2026-11-14 01:40:00.921+00', '2026-11-14 01:40:00.933+00'),
	('b814b97b-a01f-4ac0-82d2-f4d9ae1f081f', '37b7540a-4f0f-4432-a799-39df1c80131c', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'event', '95c23a02-aa9d-bd35-a17e-db0e8cb1e21a', '95c23a02-aa9d-bd35-a17e-db0e8cb1e21a', 'other', '\x01e28bdbd9d8abbe19220a37b2da79cae7f1d10de850f775fd2fc930052aab4a7a50efbd4b1c19b1fc7b665d01ab2221bdb37443ff10b182a8', '\x018336c34fc8d3f4bde944301d8ef12d43f42f7fb23f013f78a8ae50e111b5e5c91f39b386f5fa494d971ba4b7b51b9af229e4164abc7cc5a838d955d4ba1936dd2203a6a2f6b894380dedba30a1ce4bbc23912c3c9863e1db79add4d23ac2d0a3b1ef8b6a5a4906491c9dab1cd3f98bd7528267aba552b40541268a525cc3bc055ac3c14a44c86e4d158c0d', '{}', 'open', NULL, false, '2026-11-14 01:40:00.969+00', NULL);

INSERT INTO public.sessions (id, user_id, family_hash, access_hash, refresh_hash, refreshed_at) VALUES
	('c9b114cb-05bf-4bc0-b1b6-1b010b31008b', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '\xafd035a34895102dd65e3ec2ceb12b8ffe64adf5d37c9fa9548cef9c3e0fdf16', '\x0018c2bb0ccd75deffe5b69a4b76dc83ce7e20eb796edc5b9834d98d1def318e', '\x3ea830158d4f22a6a459c87df52277c1c716f90b7357a5cb0b17fa438c38b24d', '2026-11-14 01:35:00.066+00'),
	('93c64d93-7dff-4bc1-8dc5-0f526d4cbcfc', '1f3e41d1-6101-4885-9d21-ffe26951324a', '\x0f687284572e6118b7fd0b43c64515891d15c7a940ccd10f9cd02e878345e490', '\x9b9cbe5c292846c764ceb4326ef993b5a2c0b132f3bd007f4f91e39aa89e605f', '\x6b1ef59be3dc8301456ff127d90c8bb8b1ed1aedab1a210ee6449c7be16d9e55', '2026-11-14 01:40:00.178+00'),
	('b58652c5-9623-4ec3-bc60-a6feec1d2e27', 'df91ec60-13a2-48ce-9c59-997edfc4d173', '\xd69b016301378da547be354b2bfd24fe2597b034e5f96130644167060488ce42', '\x84ed780f5f905f753a69770d78cfc4153ec72d647a2dd13e78d7f98086794e99', '\x47f479c18bee9b8baf4c97fcb1d737cba431be959b455144d34eec5042950a6e', '2026-11-14 01:40:00.194+00'),
	('dc9a361c-25c7-4108-9f51-42116215a536', '7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '\xb628128ad935de28d0516b5a9dae1e97e2cd358596092dd256b276a95e8cca78', '\x715017aeaab6d47f1c9a25366f5c6bae02809d3a4277ed644693786e5dede9f3', '\x98dc05d682f329717307be2068322a1ebdceaf7b1a7438ecee75999d7987840e', '2026-11-14 01:40:00.565+00'),
	('13e36f04-b752-4895-b97f-c1d722d0e769', '577edae4-2aed-4de7-9135-7f505c506203', '\x417f08fc1d9400df06e9ad22c5c9b52cdbe9eae8f69d2beef9ca791e94600908', '\x0bb747238c103a236e58a91d90c646a9f8973462a561a2ba8b1620c3edc55dd1', '\x586f9c46ff14b7611f3a60df6f3c7cdd2f25f327974ffc8386f36df70167fde3', '2026-11-14 01:40:00.763+00'),
	('eae20536-e302-421b-8d43-336fb0aee33d', '37b7540a-4f0f-4432-a799-39df1c80131c', '\xc13d064e1daa1267d9bdeebe527bfefb148e18441c7b2a837d7ae822ed811f5c', '\x4b8da4c8d7d48ebf7800abfb2a0080180470d49777ad81b31bf202c407b470cf', '\x2c376b5ef0f9c78e3d9735e7d02582dd9696c8b6d5e74e42bce930de24f5e2b1', '2026-11-14 01:40:00.96+00');

INSERT INTO public.team_entries (id, tournament_id, team_id, status, turn, seed, withdrawn) OVERRIDING SYSTEM VALUE VALUES
	('0331e1a2-e533-41c9-92e3-eec2b164b068', '11e767f8-e8b6-7a7a-1303-0befee22a60b', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'accepted', 1, 1, false),
	('2222eab3-7abe-4e69-bb6b-ad7298f025ef', '11e767f8-e8b6-7a7a-1303-0befee22a60b', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'accepted', 4, 2, false),
	('587680a2-388e-4329-a53b-8987653e8d34', '11e767f8-e8b6-7a7a-1303-0befee22a60b', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'accepted', 9, 3, false),
	('c97b958f-dc1d-4463-a008-3bf43a779ad6', '97eb397b-0b8f-6848-671c-67fecfbd947e', '20213f61-7c7d-5264-df9b-5ea8b2a82c32', 'accepted', 13, 1, false),
	('c341ffa4-1ca9-4af5-8727-b7fcf9d97354', '97eb397b-0b8f-6848-671c-67fecfbd947e', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'accepted', 16, 2, false),
	('3e915bb5-4643-4d71-978e-41ccf35e1f4e', '97eb397b-0b8f-6848-671c-67fecfbd947e', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'accepted', 21, 3, false),
	('d3ea1cc5-c1bf-4869-9198-02183279a022', '4dc473b6-416f-e5e3-f322-36f8f71a64c3', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'accepted', 37, 1, false),
	('d655e162-25c3-4084-9fa4-1d15e276892e', '4dc473b6-416f-e5e3-f322-36f8f71a64c3', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'accepted', 40, 2, false),
	('da780c11-80ce-4db2-979e-9ad68fd23574', '4dc473b6-416f-e5e3-f322-36f8f71a64c3', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'pending', 45, NULL, false),
	('3fe16095-836d-438b-98a9-28ccc994351a', '4dc473b6-416f-e5e3-f322-36f8f71a64c3', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'rejected', 49, NULL, false),
	('9720b95e-6a58-4e24-ba44-9289008ad58b', '8f9c9519-ddad-280b-0a37-5b2a1065f79f', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'accepted', 54, 1, false),
	('7b3e3467-2e08-4686-97c0-a902e2deddd1', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'accepted', 57, 1, false),
	('93870742-599c-496e-a0f0-223abb361dff', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'accepted', 60, 2, false),
	('3507cc7d-9423-4171-98b1-94d9f45e8880', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'accepted', 65, 3, false),
	('a4cf5994-3c27-40ed-8f45-b8bb59197616', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'accepted', 72, 4, false),
	('d152c6d3-9c19-4c0f-9f86-ade3cb13a776', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', '79a0768b-2c35-f4d9-0387-413b67941d0f', 'accepted', 87, 1, false),
	('8485c202-d7cd-4619-98af-8e023f7eb618', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 'accepted', 90, 2, false),
	('bc7b08df-caa9-45ca-a218-8d0eb60417fe', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 'b04a7a9c-188f-261e-d2ad-c64e89196b34', 'accepted', 95, 3, false),
	('c59a0e1e-74a4-4c92-87f2-3e6678be5292', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 'e441534a-03fb-58a1-5cd4-f18c899efedd', 'accepted', 102, 4, false),
	('6007e369-fdfd-49c6-9e1f-222dfa2aeab6', '8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'accepted', 111, 5, false),
	('c42d33be-ca4f-4a71-8b94-642d177efd6f', 'e7f60db9-0cc2-8152-00cb-687c595cc9a7', 'e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', 'accepted', 81, 5, true);

INSERT INTO public.team_invites (team_id, user_id, created_at) VALUES
	('79a0768b-2c35-f4d9-0387-413b67941d0f', 'df91ec60-13a2-48ce-9c59-997edfc4d173', '2026-11-13 09:00:00.865+00');

INSERT INTO public.team_links (token_hash, team_id, expires_at) VALUES
	('\xdd23ab16d2a53c78434f2cc00c23e67eae1625d8b5473385948126a7b5bba9f8', '79a0768b-2c35-f4d9-0387-413b67941d0f', '2026-11-20 09:00:00.883+00');

INSERT INTO public.team_removals (team_id, user_id) VALUES
	('79a0768b-2c35-f4d9-0387-413b67941d0f', '37b7540a-4f0f-4432-a799-39df1c80131c');

INSERT INTO public.teams (id, owner_id, name, sport, photo_id, created_at, next_photo_id) VALUES
	('79a0768b-2c35-f4d9-0387-413b67941d0f', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'Pandas', 'futsal', '402b3677-be75-449c-932e-8bbaf98b7069', '2026-11-06 01:00:00.718+00', NULL),
	('1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', '1f3e41d1-6101-4885-9d21-ffe26951324a', 'Dogs', 'futsal', NULL, '2026-11-06 01:00:00.737+00', NULL),
	('b04a7a9c-188f-261e-d2ad-c64e89196b34', 'df91ec60-13a2-48ce-9c59-997edfc4d173', 'なにわFC', 'futsal', NULL, '2026-11-06 01:00:00.749+00', NULL),
	('e441534a-03fb-58a1-5cd4-f18c899efedd', '37b7540a-4f0f-4432-a799-39df1c80131c', 'Owls', 'futsal', NULL, '2026-11-06 01:00:00.765+00', NULL),
	('e343ac40-54b9-ad79-1a8c-afe9a2a42ff6', '37b7540a-4f0f-4432-a799-39df1c80131c', 'Carps', 'futsal', NULL, '2026-11-06 01:00:00.776+00', NULL),
	('20213f61-7c7d-5264-df9b-5ea8b2a82c32', NULL, 'Foxes', 'futsal', NULL, '2026-11-06 01:00:00.786+00', NULL);

INSERT INTO public.tournaments (id, format, status, match_minutes, spectator_token, standings, champion_team_id, revision, details_revision, standings_revision, draw_revision, changed_at) VALUES
	('11e767f8-e8b6-7a7a-1303-0befee22a60b', 'league', 'finished', NULL, NULL, '[{"teamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","rank":1,"played":2,"won":1,"drawn":1,"lost":0,"goalsFor":3,"goalsAgainst":1,"points":4,"byName":true},{"teamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","rank":2,"played":2,"won":1,"drawn":1,"lost":0,"goalsFor":3,"goalsAgainst":1,"points":4,"byName":true},{"teamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","rank":3,"played":2,"won":0,"drawn":0,"lost":2,"goalsFor":0,"goalsAgainst":4,"points":0,"byName":false}]', '1fa70c3b-fe27-ce52-f37c-b4fd9ead9060', 10, 10, 10, 7, '2026-11-07 01:15:00.115+00'),
	('97eb397b-0b8f-6848-671c-67fecfbd947e', 'knockout', 'finished', NULL, NULL, '[{"teamId":"20213f61-7c7d-5264-df9b-5ea8b2a82c32","rank":1,"played":1,"won":1,"drawn":0,"lost":0,"goalsFor":2,"goalsAgainst":1,"points":3,"byName":false},{"teamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","rank":2,"played":2,"won":1,"drawn":0,"lost":1,"goalsFor":4,"goalsAgainst":3,"points":3,"byName":false},{"teamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","rank":3,"played":1,"won":0,"drawn":0,"lost":1,"goalsFor":1,"goalsAgainst":3,"points":0,"byName":false}]', '20213f61-7c7d-5264-df9b-5ea8b2a82c32', 9, 9, 9, 7, '2026-11-07 01:25:00.195+00'),
	('4dc473b6-416f-e5e3-f322-36f8f71a64c3', 'knockout', 'entry', NULL, NULL, '[]', NULL, 7, 7, 0, NULL, '2026-11-13 09:00:00.16+00'),
	('8f9c9519-ddad-280b-0a37-5b2a1065f79f', 'league', 'cancelled', NULL, NULL, '[]', NULL, 3, 3, 0, NULL, '2026-11-13 09:00:00.236+00'),
	('e7f60db9-0cc2-8152-00cb-687c595cc9a7', 'league', 'running', 20, 'biPyxteX356JdrSG', '[{"teamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","rank":1,"played":2,"won":2,"drawn":0,"lost":0,"goalsFor":6,"goalsAgainst":0,"points":6,"byName":false},{"teamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","rank":2,"played":2,"won":2,"drawn":0,"lost":0,"goalsFor":5,"goalsAgainst":1,"points":6,"byName":false},{"teamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","rank":3,"played":2,"won":1,"drawn":0,"lost":1,"goalsFor":3,"goalsAgainst":3,"points":3,"byName":false},{"teamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","rank":4,"played":2,"won":0,"drawn":1,"lost":1,"goalsFor":2,"goalsAgainst":3,"points":1,"byName":false},{"teamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","rank":5,"played":4,"won":0,"drawn":1,"lost":3,"goalsFor":1,"goalsAgainst":10,"points":1,"byName":false}]', NULL, 17, 17, 17, 11, '2026-11-14 01:35:00.113+00'),
	('8f31bc5e-8ac2-9d28-0b96-4d271abdf6ce', 'knockout', 'running', 30, NULL, '[{"teamId":"79a0768b-2c35-f4d9-0387-413b67941d0f","rank":null,"played":0,"won":0,"drawn":0,"lost":0,"goalsFor":0,"goalsAgainst":0,"points":0,"byName":false},{"teamId":"1fa70c3b-fe27-ce52-f37c-b4fd9ead9060","rank":null,"played":0,"won":0,"drawn":0,"lost":0,"goalsFor":0,"goalsAgainst":0,"points":0,"byName":false},{"teamId":"b04a7a9c-188f-261e-d2ad-c64e89196b34","rank":null,"played":0,"won":0,"drawn":0,"lost":0,"goalsFor":0,"goalsAgainst":0,"points":0,"byName":false},{"teamId":"e441534a-03fb-58a1-5cd4-f18c899efedd","rank":null,"played":1,"won":1,"drawn":0,"lost":0,"goalsFor":2,"goalsAgainst":2,"points":3,"byName":false},{"teamId":"e343ac40-54b9-ad79-1a8c-afe9a2a42ff6","rank":5,"played":1,"won":0,"drawn":0,"lost":1,"goalsFor":2,"goalsAgainst":2,"points":0,"byName":false}]', NULL, 14, 12, 13, 11, '2026-11-14 01:40:00.157+00');

INSERT INTO public.user_badges (user_id, badge_code, earned_at, seen) VALUES
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'pioneer', '2026-11-06 01:00:00.102+00', false),
	('df91ec60-13a2-48ce-9c59-997edfc4d173', 'pioneer', '2026-11-06 01:00:00.153+00', false),
	('37b7540a-4f0f-4432-a799-39df1c80131c', 'pioneer', '2026-11-06 01:00:00.187+00', false),
	('7e4a8932-6ec5-4df1-8adc-30bc95e210c2', 'pioneer', '2026-11-06 01:00:00.243+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'scout', '2026-11-06 01:00:00.578+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'founder', '2026-11-06 01:00:00.718+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'founder', '2026-11-06 01:00:00.737+00', false),
	('df91ec60-13a2-48ce-9c59-997edfc4d173', 'founder', '2026-11-06 01:00:00.749+00', false),
	('37b7540a-4f0f-4432-a799-39df1c80131c', 'founder', '2026-11-06 01:00:00.765+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'teammate', '2026-11-06 01:00:00.807+00', false),
	('37b7540a-4f0f-4432-a799-39df1c80131c', 'teammate', '2026-11-06 01:00:00.839+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'debut', '2026-11-06 01:00:01.194+00', false),
	('df91ec60-13a2-48ce-9c59-997edfc4d173', 'challenger', '2026-11-07 01:00:00.016+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'challenger', '2026-11-07 01:00:00.016+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'challenger', '2026-11-07 01:00:00.016+00', false),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', 'champion', '2026-11-07 01:15:00.115+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'organiser', '2026-11-07 01:15:00.115+00', false),
	('37b7540a-4f0f-4432-a799-39df1c80131c', 'challenger', '2026-11-07 01:15:00.139+00', false),
	('df91ec60-13a2-48ce-9c59-997edfc4d173', 'champion', '2026-11-07 01:25:00.195+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'first-host', '2026-11-13 09:00:00.002+00', false),
	('df91ec60-13a2-48ce-9c59-997edfc4d173', 'debut', '2026-11-13 09:00:00.735+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'full-house', '2026-11-13 09:00:00.735+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'debut', '2026-11-13 09:00:00.79+00', false),
	('577edae4-2aed-4de7-9135-7f505c506203', 'pioneer', '2026-11-14 01:40:00.763+00', false),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'pioneer', '2026-11-06 01:00:00.057+00', true),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'inviter', '2026-11-06 01:00:00.102+00', true);

INSERT INTO public.users (id, sealed_email, email_index, password_hash, nickname, region, sealed_gender, language, invite_code, invited_by, status, created_at, avatar_id, login_streak, last_login_date, muted_kinds, next_avatar_id) VALUES
	('df91ec60-13a2-48ce-9c59-997edfc4d173', '\x01c597e20bbbc54046ef8355e2ffbfe211dbf7aea290f890a400643f7c6cb9ff8dd7038647f993fe5b5a8808', '\x9314b9c507ec33cfb74ae2a1ac1a9c257bd83eb0389fcb2f0d666b5b40df3c4e', '$argon2id$v=19$m=19456,t=2,p=1$tNS/qxAmevkN+W7VidnvGA$oDzBcQE4Fwwkd+5+NJrk9V+IzP3nFfEjJr6A1q/Y49g', 'みお', 'osaka', NULL, 'ja', '7JP3EUPS', NULL, 'active', '2026-11-06 01:00:00.153+00', NULL, 1, '2026-11-06', '{}', NULL),
	('37b7540a-4f0f-4432-a799-39df1c80131c', '\x01dbbde0801bc4d8c4877fc81d1fcd033c5882edb6a018c76c87f9ce7c14ae9367baecd2400a0158a0ccb9ec', '\x13952fdf32602d40359413791cfd4bc4e62cb96741c0857824734f643044bf9d', '$argon2id$v=19$m=19456,t=2,p=1$ODKLSdFIr/T92ajIKi3Srg$WqzithJJaxNPGsjw38PjNwBNMonh9X6SP6FT1h+wdR8', 'Sho', 'tokyo', NULL, 'en', '8ZTZUAJ2', NULL, 'active', '2026-11-06 01:00:00.187+00', NULL, 1, '2026-11-06', '{}', NULL),
	('f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', '\x01f9f715b1bdd575f5aa0563f270d75c115ade17efa33c2b7add1927a84ecf5c304cd00be4c691e42897b628', '\x1a150db3ad18470da933a166d3e3a789ec5516f3bd64fbeb0fab65731b85e839', '$argon2id$v=19$m=19456,t=2,p=1$1p5xhynx/s0UtxUHh1H6PQ$jNtOP8KipnoDxljqQaehDcyfJS/X5oTR+x8pHxKhgcI', 'Aki', 'tokyo', '\x01349f3d6d9636a100b15bcb043abd6207c82b0c06938d269915fabc493ca1f8d58e708f1d', 'en', 'YR8MJ2CM', NULL, 'active', '2026-11-06 01:00:00.057+00', 'ac447bf6-60ee-47c0-890c-3459eff17ebf', 2, '2026-11-14', '{}', NULL),
	('1f3e41d1-6101-4885-9d21-ffe26951324a', '\x017b3ce45d75ff6a292b3a74c4152616e01a3cae703902ee388e2e9acbd14c980aae3aa1bff7c432824232d5', '\x0137955823d9409399967b0288ef0dc64bee3ba7554b14389a0dfdad7e3972b6', '$argon2id$v=19$m=19456,t=2,p=1$suAG2h12clCRQ6cGZskU1Q$cYQWJvJwnfqAqwqRQb17EojY0uGnJ//lIxuBFvddAb8', 'Ren', 'tokyo', '\x01fbff061a7773f479470708735fbf93630d84a8b0f62a551c9fd110098bbdf7ede57103ba', 'en', 'NAK66BJX', 'f7ea8f88-e727-4d1d-aa78-5d063eaea7ea', 'active', '2026-11-06 01:00:00.102+00', NULL, 1, '2026-11-06', '{team-joined}', '1c4ad241-ad96-491c-973b-c2ba7f80fc67'),
	('577edae4-2aed-4de7-9135-7f505c506203', '\x01df99026829a97864187330dfd513395b0b2fe09a0c042c9fe076ec396195f1c4f8de2cf9889627c1bd65e3', '\xdf4ba81ede575c5d588e03c29ab6fbe6ee61b0d4173570c611db5d252e0f6912', '$argon2id$v=19$m=19456,t=2,p=1$jm7GbxoqDP6SH2HSTajr+w$MOGN17kqT5+U6m6D2JsmN5IMOVNFkdPEwuxDWb/Gbs4', 'Mod', 'tokyo', NULL, 'en', 'VPDMVQXT', NULL, 'active', '2026-11-14 01:40:00.763+00', NULL, 1, '2026-11-14', '{}', NULL),
	('7e4a8932-6ec5-4df1-8adc-30bc95e210c2', '\x01e044d18040d87900d51733b340d52f6c65a1531d9c03fb8e379f99f775e5882d2200b8980529a3514b8bf2', '\x295701bc565239815a76fb59cf53e72049b2145503e05c61faac80f36782f9c1', '$argon2id$v=19$m=19456,t=2,p=1$a1bzBr17BWJUiT9vqAbsFw$EEQLtaH1lCokgAskMQluYMn0M0SvK4HxZnNH01iVOFU', 'Gon', 'tokyo', NULL, 'en', 'QYDDKXMU', NULL, 'suspended', '2026-11-06 01:00:00.243+00', NULL, 1, '2026-11-06', '{}', NULL);

SELECT pg_catalog.setval('public.entries_turn_seq', 6, true);

SELECT pg_catalog.setval('public.favourites_turn_seq', 1, true);

SELECT pg_catalog.setval('public.migrations_id_seq', 15, true);

SELECT pg_catalog.setval('public.team_entries_turn_seq', 141, true);

ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.badge_types
    ADD CONSTRAINT badge_types_pkey PRIMARY KEY (code);

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);

ALTER TABLE ONLY public.console_sessions
    ADD CONSTRAINT console_sessions_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_pkey PRIMARY KEY (conversation_id, user_id);

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_first_user_id_second_user_id_key UNIQUE (first_user_id, second_user_id);

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_team_id_key UNIQUE (team_id);

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (session_id);

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_token_index_key UNIQUE (token_index);

ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_user_id_event_id_key UNIQUE (user_id, event_id);

ALTER TABLE ONLY public.event_photos
    ADD CONSTRAINT event_photos_pkey PRIMARY KEY (event_id, image_id);

ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_tournament_id_key UNIQUE (tournament_id);

ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_region_sport_user_id_gender_key UNIQUE (region, sport, user_id, gender);

ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.map_tallies
    ADD CONSTRAINT map_tallies_pkey PRIMARY KEY (sport, side, y, x, region, for_teams);

ALTER TABLE ONLY public.match_changes
    ADD CONSTRAINT match_changes_pkey PRIMARY KEY (match_id, revision);

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_tournament_id_round_position_key UNIQUE (tournament_id, round, "position");

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (team_id, user_id);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_seq_key UNIQUE (conversation_id, seq);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_client_id_conversation_id_key UNIQUE (sender_id, client_id, conversation_id);

ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.moderators
    ADD CONSTRAINT moderators_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.rejected_fingerprints
    ADD CONSTRAINT rejected_fingerprints_pkey PRIMARY KEY (fingerprint);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_target_id_key UNIQUE (reporter_id, target_id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_access_hash_key UNIQUE (access_hash);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_family_hash_key UNIQUE (family_hash);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.team_entries
    ADD CONSTRAINT team_entries_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.team_entries
    ADD CONSTRAINT team_entries_tournament_id_team_id_key UNIQUE (tournament_id, team_id);

ALTER TABLE ONLY public.team_invites
    ADD CONSTRAINT team_invites_pkey PRIMARY KEY (team_id, user_id);

ALTER TABLE ONLY public.team_links
    ADD CONSTRAINT team_links_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.team_removals
    ADD CONSTRAINT team_removals_pkey PRIMARY KEY (user_id, team_id);

ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.tournaments
    ADD CONSTRAINT tournaments_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.tournaments
    ADD CONSTRAINT tournaments_spectator_token_key UNIQUE (spectator_token);

ALTER TABLE ONLY public.user_badges
    ADD CONSTRAINT user_badges_pkey PRIMARY KEY (user_id, badge_code);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_index_key UNIQUE (email_index);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_invite_code_key UNIQUE (invite_code);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

CREATE INDEX audit_log_in_force ON public.audit_log USING btree (created_at, id) WHERE in_force;

CREATE INDEX audit_log_list ON public.audit_log USING btree (created_at, id);

CREATE INDEX audit_log_moderator ON public.audit_log USING btree (moderator_id);

CREATE INDEX audit_log_user ON public.audit_log USING btree (user_id);

CREATE INDEX blocks_blocked ON public.blocks USING btree (blocked_id, blocker_id);

CREATE INDEX conversation_members_user ON public.conversation_members USING btree (user_id);

CREATE INDEX conversations_second_user ON public.conversations USING btree (second_user_id);

CREATE INDEX entries_queue ON public.entries USING btree (event_id, status, turn);

CREATE INDEX event_photos_image ON public.event_photos USING btree (image_id);

CREATE INDEX events_by_place ON public.events USING btree (lat, lng) INCLUDE (id, host_id, starts_at, ends_at, region, sport, for_teams, hidden) WHERE (state = 'open'::text);

CREATE INDEX events_by_region ON public.events USING btree (nights, for_teams, region, starts_at, id, ends_at) WHERE (state = 'open'::text);

CREATE INDEX events_by_region_and_sport ON public.events USING btree (nights, for_teams, region, sport, starts_at, id, ends_at) WHERE (state = 'open'::text);

CREATE INDEX events_by_sport ON public.events USING btree (nights, for_teams, sport, starts_at, id, ends_at) WHERE (state = 'open'::text);

CREATE INDEX events_by_start ON public.events USING btree (nights, for_teams, starts_at, id, ends_at) INCLUDE (host_id, lat, lng, region, sport, hidden) WHERE (state = 'open'::text);

CREATE INDEX events_hidden ON public.events USING btree (id) WHERE (hidden AND (state = 'open'::text));

CREATE INDEX events_host ON public.events USING btree (host_id, starts_at);

CREATE INDEX events_host_team ON public.events USING btree (host_team_id) WHERE (host_team_id IS NOT NULL);

CREATE INDEX events_overrunning ON public.events USING btree (ends_at) WHERE (for_teams AND (state = 'open'::text));

CREATE INDEX events_to_finish ON public.events USING btree (ends_at) WHERE ((state = 'open'::text) AND (tournament_id IS NULL));

CREATE INDEX events_to_remind ON public.events USING btree (starts_at) WHERE ((state = 'open'::text) AND (NOT reminded));

CREATE INDEX favourites_user ON public.favourites USING btree (user_id);

CREATE INDEX images_approved ON public.images USING btree (created_at, id) WHERE (status = 'approved'::text);

CREATE INDEX images_flagged ON public.images USING btree (created_at, id) WHERE ((status = 'pending'::text) AND (flag IS NOT NULL));

CREATE INDEX images_to_sweep ON public.images USING btree (kept_until) WHERE maybe_unused;

CREATE INDEX images_uploader ON public.images USING btree (uploader_id);

CREATE INDEX memberships_user ON public.memberships USING btree (user_id);

CREATE INDEX messages_image ON public.messages USING btree (image_id) WHERE (image_id IS NOT NULL);

CREATE INDEX notifications_age ON public.notifications USING btree (created_at);

CREATE INDEX notifications_alerts ON public.notifications USING btree (once_key) WHERE (kind = 'favourite-match'::text);

CREATE INDEX notifications_batch ON public.notifications USING btree (batch_id);

CREATE INDEX notifications_from ON public.notifications USING btree (from_user_id) WHERE (from_user_id IS NOT NULL);

CREATE INDEX notifications_list ON public.notifications USING btree (user_id, created_at, id);

CREATE UNIQUE INDEX notifications_once ON public.notifications USING btree (user_id, kind, once_key) WHERE (once_key IS NOT NULL);

CREATE INDEX reports_author ON public.reports USING btree (author_id);

CREATE INDEX reports_decision ON public.reports USING btree (decision_id);

CREATE INDEX reports_open ON public.reports USING btree (target_id, created_at, id) WHERE (status = 'open'::text);

CREATE INDEX reports_to_erase ON public.reports USING btree (resolved_at) WHERE (sealed_evidence IS NOT NULL);

CREATE INDEX sessions_refreshed ON public.sessions USING btree (refreshed_at);

CREATE INDEX sessions_user ON public.sessions USING btree (user_id);

CREATE INDEX team_entries_team ON public.team_entries USING btree (team_id);

CREATE INDEX team_invites_user ON public.team_invites USING btree (user_id, created_at);

CREATE INDEX team_links_expiry ON public.team_links USING btree (expires_at);

CREATE INDEX team_links_team ON public.team_links USING btree (team_id);

CREATE INDEX team_removals_team ON public.team_removals USING btree (team_id);

CREATE INDEX teams_next_photo ON public.teams USING btree (next_photo_id) WHERE (next_photo_id IS NOT NULL);

CREATE INDEX teams_owner ON public.teams USING btree (owner_id);

CREATE INDEX teams_photo ON public.teams USING btree (photo_id) WHERE (photo_id IS NOT NULL);

CREATE INDEX tournaments_running ON public.tournaments USING btree (changed_at) WHERE (status = 'running'::text);

CREATE INDEX users_avatar ON public.users USING btree (avatar_id) WHERE (avatar_id IS NOT NULL);

CREATE INDEX users_invited_by ON public.users USING btree (invited_by) WHERE (invited_by IS NOT NULL);

CREATE INDEX users_next_avatar ON public.users USING btree (next_avatar_id) WHERE (next_avatar_id IS NOT NULL);

CREATE INDEX users_nickname ON public.users USING btree (folded_nickname, region, created_at);

CREATE INDEX users_nickname_pieces ON public.users USING gin (public.nickname_pieces(folded_nickname)) WITH (fastupdate=off);

CREATE INDEX users_suspended ON public.users USING btree (id) WHERE (status = 'suspended'::text);

CREATE TRIGGER release_image AFTER DELETE OR UPDATE OF image_id ON public.event_photos FOR EACH ROW WHEN ((old.image_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('image_id');

CREATE TRIGGER release_image AFTER DELETE OR UPDATE OF image_id ON public.messages FOR EACH ROW WHEN ((old.image_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('image_id');

CREATE TRIGGER release_image AFTER DELETE OR UPDATE OF photo_id ON public.teams FOR EACH ROW WHEN ((old.photo_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('photo_id');

CREATE TRIGGER release_image AFTER DELETE OR UPDATE OF avatar_id ON public.users FOR EACH ROW WHEN ((old.avatar_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('avatar_id');

CREATE TRIGGER release_next_image AFTER DELETE OR UPDATE OF next_photo_id ON public.teams FOR EACH ROW WHEN ((old.next_photo_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('next_photo_id');

CREATE TRIGGER release_next_image AFTER DELETE OR UPDATE OF next_avatar_id ON public.users FOR EACH ROW WHEN ((old.next_avatar_id IS NOT NULL)) EXECUTE FUNCTION public.release_image('next_avatar_id');

CREATE TRIGGER tally_deleted AFTER DELETE ON public.events FOR EACH ROW EXECUTE FUNCTION public.tally_events();

CREATE TRIGGER tally_inserted AFTER INSERT ON public.events REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION public.tally_events();

CREATE TRIGGER tally_updated AFTER UPDATE ON public.events FOR EACH ROW WHEN (((old.state <> new.state) OR (old.lat <> new.lat) OR (old.lng <> new.lng) OR (old.region <> new.region) OR (old.sport <> new.sport) OR (old.for_teams <> new.for_teams))) EXECUTE FUNCTION public.tally_events();

ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_moderator_id_fkey FOREIGN KEY (moderator_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.audit_log
    ADD CONSTRAINT audit_log_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.console_sessions
    ADD CONSTRAINT console_sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.moderators(user_id) ON DELETE CASCADE;

ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.conversation_members
    ADD CONSTRAINT conversation_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_first_user_id_fkey FOREIGN KEY (first_user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_second_user_id_fkey FOREIGN KEY (second_user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.event_photos
    ADD CONSTRAINT event_photos_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.event_photos
    ADD CONSTRAINT event_photos_image_id_fkey FOREIGN KEY (image_id) REFERENCES public.images(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_host_team_id_fkey FOREIGN KEY (host_team_id) REFERENCES public.teams(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_tournament_id_fkey FOREIGN KEY (tournament_id) REFERENCES public.tournaments(id);

ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_uploader_id_fkey FOREIGN KEY (uploader_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.match_changes
    ADD CONSTRAINT match_changes_match_id_fkey FOREIGN KEY (match_id) REFERENCES public.matches(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_away_team_id_fkey FOREIGN KEY (away_team_id) REFERENCES public.teams(id);

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_home_team_id_fkey FOREIGN KEY (home_team_id) REFERENCES public.teams(id);

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_tournament_id_fkey FOREIGN KEY (tournament_id) REFERENCES public.tournaments(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.matches
    ADD CONSTRAINT matches_winner_team_id_fkey FOREIGN KEY (winner_team_id) REFERENCES public.teams(id);

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_fkey FOREIGN KEY (conversation_id) REFERENCES public.conversations(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_image_id_fkey FOREIGN KEY (image_id) REFERENCES public.images(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.moderators
    ADD CONSTRAINT moderators_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_from_user_id_fkey FOREIGN KEY (from_user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_decision_id_fkey FOREIGN KEY (decision_id) REFERENCES public.audit_log(id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_entries
    ADD CONSTRAINT team_entries_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id);

ALTER TABLE ONLY public.team_entries
    ADD CONSTRAINT team_entries_tournament_id_fkey FOREIGN KEY (tournament_id) REFERENCES public.tournaments(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_invites
    ADD CONSTRAINT team_invites_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_invites
    ADD CONSTRAINT team_invites_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_links
    ADD CONSTRAINT team_links_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_removals
    ADD CONSTRAINT team_removals_team_id_fkey FOREIGN KEY (team_id) REFERENCES public.teams(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.team_removals
    ADD CONSTRAINT team_removals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_next_photo_id_fkey FOREIGN KEY (next_photo_id) REFERENCES public.images(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.teams
    ADD CONSTRAINT teams_photo_id_fkey FOREIGN KEY (photo_id) REFERENCES public.images(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.tournaments
    ADD CONSTRAINT tournaments_champion_team_id_fkey FOREIGN KEY (champion_team_id) REFERENCES public.teams(id);

ALTER TABLE ONLY public.user_badges
    ADD CONSTRAINT user_badges_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_avatar_id_fkey FOREIGN KEY (avatar_id) REFERENCES public.images(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_invited_by_fkey FOREIGN KEY (invited_by) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_next_avatar_id_fkey FOREIGN KEY (next_avatar_id) REFERENCES public.images(id) ON DELETE SET NULL;
