-- Up Migration

CREATE TABLE generated_motions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  -- Equal for one motion however it is typed.
  text_hash text NOT NULL,
  infoslide text,
  topic_areas text[] NOT NULL,
  format text NOT NULL,
  level text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, text_hash)
);
CREATE INDEX ON generated_motions (user_id, created_at DESC, sequence_number);

CREATE TABLE argument_sets (
  cache_key text PRIMARY KEY,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- Null for a set that every subscriber shares.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  motion_text text NOT NULL,
  side text NOT NULL CHECK (side IN ('Prop', 'Opp')),
  arguments jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON argument_sets (user_id);

-- The quota's ledger. A row outlives its account, so a subscription keeps its count in a new one.
CREATE TABLE ai_requests (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Hashes of the user's id and of each of their store purchases.
  quota_keys text[] NOT NULL,
  -- While the request is pending, others for this cache key wait for its answer.
  cache_key text,
  state text NOT NULL DEFAULT 'Pending' CHECK (state IN ('Pending', 'Answered', 'Failed')),
  -- Renewed while the model works. A pending request whose lease has expired counts for nothing.
  lease_expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON ai_requests USING gin (quota_keys);
CREATE INDEX ON ai_requests (cache_key) WHERE state = 'Pending';

CREATE TABLE ai_reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  output_id uuid NOT NULL,
  -- A copy, because an argument set can expire or be regenerated before the report is read.
  output jsonb NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, output_id)
);
