-- @socket.io/postgres-adapter passes events that are too long for NOTIFY through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now(),
    payload bytea
);
