-- Up Migration

-- Every tab that was submitted or imported. It is in the library while it has a source_id.
CREATE TABLE tabs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key text NOT NULL UNIQUE,
  url text NOT NULL,
  -- The tournament's name on the site, when last imported.
  name text,
  source_id bigint REFERENCES sources ON DELETE SET NULL,
  tournament_id bigint REFERENCES tournaments ON DELETE SET NULL,
  -- A hash of each page as an operator or moderator last saw it.
  reviewed_digests jsonb NOT NULL DEFAULT '{}',
  -- Set from an approval until the tab's people are stored. Attempts stop once it has passed.
  people_deadline timestamptz,
  watch_until timestamptz,
  next_read_at timestamptz,
  -- Set while a job reads the tab. Once it has passed, that job is presumed dead.
  lease_expires_at timestamptz,
  -- The first failed read since the tab was last submitted or approved.
  first_failed_at timestamptz
);
CREATE INDEX tabs_next_read_at_index ON tabs (next_read_at) WHERE next_read_at IS NOT NULL;

-- What a moderator reviews. It holds counts and hashes of the tab's people, never their names.
CREATE TABLE tab_previews (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  tab_id bigint NOT NULL UNIQUE REFERENCES tabs ON DELETE CASCADE,
  content jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE submissions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tab_id bigint NOT NULL REFERENCES tabs ON DELETE CASCADE,
  tournament_name text,
  note text,
  status text NOT NULL DEFAULT 'Pending' CHECK (status IN ('Pending', 'Imported', 'Rejected')),
  reason text,
  -- True when the site, not a moderator, caused the rejection.
  can_resubmit boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, tab_id)
);
CREATE INDEX submissions_tab_id_index ON submissions (tab_id);
