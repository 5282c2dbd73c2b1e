CREATE TYPE asset_type AS ENUM ('stock', 'etf', 'crypto');
CREATE TYPE market AS ENUM ('equity', 'crypto');

-- The provider that every other table in this file was filled from.
CREATE TABLE data_source (
    base_url text PRIMARY KEY
);

CREATE TABLE assets (
    symbol text PRIMARY KEY,
    market market NOT NULL,
    asset_type asset_type NOT NULL,
    start_date date NOT NULL,
    is_active boolean NOT NULL,
    is_exchange_listed boolean NOT NULL,
    -- The ticker list has no names. Searches and history downloads fill them in.
    name text,
    name_words tsvector,
    symbol_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (lower(replace(symbol, '-', '') COLLATE "C")) STORED
);
CREATE INDEX assets_symbol_key_index ON assets (symbol_key);
CREATE INDEX assets_name_words_index ON assets USING gin (name_words)
    WHERE name_words IS NOT NULL;

CREATE TABLE catalogue_syncs (
    market market PRIMARY KEY,
    synced_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE provider_searches (
    query text PRIMARY KEY,
    searched_at timestamptz NOT NULL DEFAULT now()
);

-- One row for each symbol, so a single statement replaces a whole history atomically.
-- Closes and dividend amounts are split-adjusted.
CREATE TABLE price_histories (
    symbol text PRIMARY KEY,
    first_date date NOT NULL GENERATED ALWAYS AS (dates[1]) STORED,
    last_date date NOT NULL GENERATED ALWAYS AS (dates[cardinality(dates)]) STORED,
    fetched_at timestamptz NOT NULL,
    dates date[] NOT NULL,
    closes float8[] NOT NULL CHECK (cardinality(closes) = cardinality(dates)),
    adj_closes float8[] NOT NULL CHECK (cardinality(adj_closes) = cardinality(dates)),
    dividend_dates date[] NOT NULL,
    dividend_amounts float8[] NOT NULL
        CHECK (cardinality(dividend_amounts) = cardinality(dividend_dates))
);
-- Compressing these arrays takes about six times as long as writing them, to save a third.
ALTER TABLE price_histories
    ALTER dates SET STORAGE EXTERNAL,
    ALTER closes SET STORAGE EXTERNAL,
    ALTER adj_closes SET STORAGE EXTERNAL;

CREATE TABLE exchange_rates (
    currency text PRIMARY KEY,
    usd_per_unit float8 NOT NULL CHECK (usd_per_unit > 0),
    as_of timestamptz NOT NULL,
    fetched_at timestamptz NOT NULL
);
