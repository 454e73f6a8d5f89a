ALTER TABLE users ADD COLUMN suspension_reason TEXT;

CREATE TABLE recovery_codes (
  user INTEGER PRIMARY KEY REFERENCES users,
  code_hash TEXT NOT NULL
) STRICT;

-- Where an account has signed in before. Other people's wrong guesses do not slow these.
CREATE TABLE known_devices (
  user INTEGER NOT NULL REFERENCES users,
  key_hash TEXT NOT NULL,
  signed_in_at INTEGER NOT NULL,
  PRIMARY KEY (user, key_hash)
) STRICT, WITHOUT ROWID;

-- Names lose the controls that turn the text around them (U+202A to U+202E, U+2066 to U+2069)
-- and their line breaks (U+2028, U+2029).
UPDATE users SET display_name =
  replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(
    display_name, char(0x202a), ''), char(0x202b), ''), char(0x202c), ''), char(0x202d), ''),
    char(0x202e), ''), char(0x2066), ''), char(0x2067), ''), char(0x2068), ''), char(0x2069), ''),
    char(0x2028), ' '), char(0x2029), ' ')
WHERE display_name GLOB char(0x2a, 0x5b, 0x2028, 0x2d, 0x202e, 0x2066, 0x2d, 0x2069, 0x5d, 0x2a);

-- A name of nothing but spaces, fillers, joiners and marks becomes the handle.
UPDATE users SET display_name = handle
WHERE display_name NOT GLOB '*[^ ' || char(
  0xa0, 0xad, 0x300, 0x2d, 0x36f, 0x115f, 0x1160, 0x17b4, 0x17b5, 0x180b, 0x2d, 0x180f,
  0x2000, 0x2d, 0x200f, 0x202f, 0x205f, 0x2d, 0x206f, 0x2800, 0x3000, 0x3164,
  0xfe00, 0x2d, 0xfe0f, 0xfeff, 0xffa0, 0xfffc, 0x1d159, 0xe0000, 0x2d, 0xe0fff) || ']*';
