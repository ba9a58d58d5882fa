-- For the provider's recent messages, which `status` checks for recipients.
CREATE INDEX ON message (coalesce(delivered_at, sent_at)) WHERE external_id IS NOT NULL;
