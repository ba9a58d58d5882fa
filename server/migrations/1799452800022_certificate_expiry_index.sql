-- Every import looks for certificates that are about to expire, and must not read the others.
CREATE INDEX ON document (expires_at) WHERE kind = 'certificate';
