-- Up Migration

-- For searches by the start of a name's first or last word. search_text ends with a space.
CREATE INDEX people_name_start_index ON people (search_text, id);
CREATE INDEX people_last_word_index ON people (split_part(search_text, ' ', -2), id)
  INCLUDE (search_text);

-- Starts the weekly check for redactions, spread over the week.
UPDATE tabs SET next_read_at = now() + random() * interval '7 days'
WHERE source_id IS NOT NULL AND next_read_at IS NULL;
