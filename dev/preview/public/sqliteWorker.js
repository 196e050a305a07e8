/* global self */
import initializeSqlite from '/sqlite/index.mjs';

const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 }),
);
const databases = new Map();

self.onmessage = async ({
  data: { fileName, statement, parameters, isClosing },
  ports: [port],
}) => {
  try {
    const pool = await poolPromise;
    const database = databases.get(fileName) ?? new pool.OpfsSAHPoolDb(`/${fileName}`);
    databases.set(fileName, database);
    if (isClosing) {
      databases.delete(fileName);
      database.close();
      port.postMessage({ rows: [] });
    } else {
      port.postMessage({
        rows: database.selectArrays(statement, parameters.length > 0 ? parameters : undefined),
      });
    }
  } catch (error) {
    port.postMessage({ error: String(error) });
  }
};
