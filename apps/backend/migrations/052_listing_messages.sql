ALTER TABLE messages ADD COLUMN listing_id uuid REFERENCES listings ON DELETE SET NULL;
CREATE INDEX messages_listing ON messages (listing_id, conversation_id) WHERE listing_id IS NOT NULL;
CREATE INDEX messages_about ON messages (conversation_id, listing_id) WHERE listing_id IS NOT NULL;
