/** Collects the SQL files in drizzle/ into one JSON array, which Metro and Node can both import. */
const { readFileSync, writeFileSync } = require('node:fs');

const journal = require('../../drizzle/meta/_journal.json');

const migrations = journal.entries.map(({ tag }) => readFileSync(`drizzle/${tag}.sql`, 'utf8'));
writeFileSync('drizzle/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
