export const EXCERPT_MIGRATION = `
  CREATE INDEX excerpt_anchors ON items (id) WHERE kind = 'excerptAnchor';
  CREATE INDEX excerpts ON items (page_key) WHERE kind = 'excerpt';`;
