/** Each script takes the database one version on. A released script is never changed. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    type TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    serverDocId TEXT,
    pageCount INTEGER NOT NULL,
    sourceLang TEXT,
    targetLang TEXT NOT NULL,
    mode TEXT NOT NULL,
    lastPage INTEGER NOT NULL DEFAULT 0,
    lastBlockId TEXT,
    progress REAL NOT NULL DEFAULT 0,
    status TEXT NOT NULL,
    failure TEXT,
    importedAt INTEGER NOT NULL,
    lastOpenedAt INTEGER
  );

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    isScanned INTEGER NOT NULL,
    ocrStatus TEXT NOT NULL,
    hasWords INTEGER NOT NULL,
    sourceBlocks TEXT NOT NULL,
    UNIQUE (documentId, pageIndex)
  );

  CREATE TABLE versions (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    mode TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    sourceLang TEXT NOT NULL,
    glossary TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (pageId, mode, targetLang)
  );

  CREATE TABLE translations (
    versionId TEXT NOT NULL REFERENCES versions ON DELETE CASCADE,
    blockId TEXT NOT NULL,
    machineText TEXT NOT NULL,
    PRIMARY KEY (versionId, blockId)
  );

  CREATE TABLE edits (
    pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    targetLang TEXT NOT NULL,
    blockId TEXT NOT NULL,
    editedText TEXT NOT NULL,
    editedAt INTEGER NOT NULL,
    PRIMARY KEY (pageId, targetLang, blockId)
  );

  CREATE TABLE drafts (
    pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    targetLang TEXT NOT NULL,
    blockId TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (pageId, targetLang, blockId)
  );

  CREATE TABLE requestKeys (
    pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
    purpose TEXT NOT NULL,
    key TEXT NOT NULL UNIQUE,
    PRIMARY KEY (pageId, purpose)
  );

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    blockId TEXT NOT NULL,
    sourceExcerpt TEXT NOT NULL,
    translationExcerpt TEXT NOT NULL,
    comment TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX notesByDate ON notes (createdAt);
  CREATE INDEX notesByDocument ON notes (documentId);

  CREATE TABLE glossary (
    id TEXT PRIMARY KEY,
    sourceLang TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    sourceTerm TEXT NOT NULL,
    targetTerm TEXT NOT NULL,
    note TEXT NOT NULL,
    identity TEXT NOT NULL UNIQUE
  );

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    errand TEXT NOT NULL,
    serverDocId TEXT
  )`,
];
