-- Up Migration

-- A sync advances its account's row first, so the row lock makes cursors follow commit order.
CREATE TABLE list_sync_clocks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  synced_at timestamptz(3) NOT NULL
);

-- Devices choose list ids, so an id identifies a list only within its account.
CREATE TABLE saved_lists (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  description text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  -- The cursor of the sync that last changed the list or one of its items.
  synced_at timestamptz(3) NOT NULL,
  clock_corrections jsonb NOT NULL,
  share_token text UNIQUE,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE saved_items (
  user_id uuid NOT NULL,
  list_id uuid NOT NULL,
  -- Not a foreign key: an item outlives any change to the library.
  motion_id text NOT NULL,
  is_generated boolean NOT NULL,
  position bigint NOT NULL,
  added_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  motion json CHECK (motion IS NOT NULL OR removed_at IS NOT NULL),
  PRIMARY KEY (user_id, list_id, motion_id),
  FOREIGN KEY (user_id, list_id) REFERENCES saved_lists ON DELETE CASCADE
);
