-- Up Migration

-- A store's last answer about one subscription. purchase_key is a hash of its identity.
CREATE TABLE subscriptions (
  purchase_key text PRIMARY KEY,
  store text NOT NULL CHECK (store IN ('AppStore', 'GooglePlay')),
  -- Apple's originalTransactionId or Google's purchase token.
  purchase_id text NOT NULL,
  -- Apple's Production or Sandbox, whose ids overlap. Null for Google.
  environment text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_active boolean NOT NULL DEFAULT false,
  expires_at timestamptz,
  answered_at timestamptz NOT NULL DEFAULT '-infinity',
  next_check_at timestamptz
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (next_check_at);

-- Google issues a new token on a plan change. The old one then serves nobody.
CREATE TABLE replaced_purchases (
  purchase_key text PRIMARY KEY,
  replacement_key text NOT NULL
);
CREATE INDEX ON replaced_purchases (replacement_key);

CREATE TABLE access_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
