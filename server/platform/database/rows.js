export const allRows = async (db, query) => (await query.execute(db)).rows;

export const firstRow = async (db, query) => (await allRows(db, query))[0];

export const inTransaction = (db, work) => db.transaction().execute(work);
