CREATE VIRTUAL TABLE `document_pages` USING fts5(
  `text`, `document_id` UNINDEXED, `page` UNINDEXED, tokenize = 'porter unicode61'
);
