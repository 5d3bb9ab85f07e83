import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

const defineFlag = name =>
  integer(name, { mode: 'boolean' }).notNull().default(false);

// Local writes since the last acknowledged sync. Rows above 0 are the sync queue.
const definePendingChangeCount = () =>
  integer('pending_change_count').notNull().default(0);

export const properties = sqliteTable('properties', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const savedResponses = sqliteTable('saved_responses', {
  queryHash: text('query_hash').primaryKey(),
  savedAt: integer('saved_at').notNull(),
  data: text('data', { mode: 'json' }).notNull(),
});

export const borrowedTitles = sqliteTable('borrowed_titles', {
  id: text('id').primaryKey(),
  data: text('data', { mode: 'json' }).notNull(),
});

export const localDownloads = sqliteTable('local_downloads', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  titleId: text('title_id').notNull(),
  localPath: text('local_path').notNull(),
  format: text('format').notNull(),
  fileVersion: text('file_version').notNull(),
  size: integer('size').notNull(),
  textSize: integer('text_size'),
  isPaused: defineFlag('is_paused'),
  allowCellular: defineFlag('allow_cellular'),
  downloadedAt: text('downloaded_at'),
});

export const shownNotifications = sqliteTable('shown_notifications', {
  id: text('id').primaryKey(),
});

export const readingStates = sqliteTable('reading_states', {
  titleId: text('title_id').primaryKey(),
  locator: text('locator'),
  progress: real('progress'),
  maxProgress: real('max_progress'),
  updatedAt: text('updated_at'),
  fontSize: integer('font_size'),
  fontFamily: text('font_family'),
  mode: text('mode'),
  lineSpacing: text('line_spacing'),
  pageTheme: text('page_theme'),
  settingsUpdatedAt: text('settings_updated_at'),
  pendingChangeCount: definePendingChangeCount(),
});

export const bookmarks = sqliteTable(
  'bookmarks',
  {
    id: text('id').primaryKey(),
    titleId: text('title_id').notNull(),
    locator: text('locator').notNull(),
    label: text('label').notNull().default(''),
    progress: real('progress'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    deleted: defineFlag('deleted'),
    pendingChangeCount: definePendingChangeCount(),
  },
  table => [index('bookmarks_title_id').on(table.titleId)],
);

export const annotations = sqliteTable(
  'annotations',
  {
    id: text('id').primaryKey(),
    titleId: text('title_id').notNull(),
    locatorRange: text('locator_range').notNull(),
    quote: text('quote').notNull(),
    note: text('note'),
    colour: text('colour').notNull(),
    label: text('label').notNull().default(''),
    progress: real('progress'),
    updatedAt: text('updated_at').notNull(),
    deleted: defineFlag('deleted'),
    pendingChangeCount: definePendingChangeCount(),
  },
  table => [index('annotations_title_id').on(table.titleId)],
);
