CREATE TYPE usage_event_name AS ENUM (
    'calc_run', 'scenario_saved', 'share', 'paywall_view', 'purchase'
);

CREATE TABLE usage_events (
    id uuid PRIMARY KEY,
    name usage_event_name NOT NULL,
    install_id uuid NOT NULL,
    occurred_at timestamptz NOT NULL,
    -- Expiry uses this column, because a device's clock can be wrong.
    received_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX usage_events_received_at_index ON usage_events (received_at);
