const GRANT = ['product', 'expiresAt', 'source'];

export const findEntitlement = (db, userId) =>
  db.selectFrom('entitlements').select(GRANT).where('userId', '=', userId).executeTakeFirst();

export const saveEntitlement = (db, userId, grant) =>
  db
    .insertInto('entitlements')
    .values({ userId, ...grant })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(grant))
    .execute();

const purchasesOf = (db, userId) =>
  db.selectFrom('sandboxPurchases').select(GRANT).where('userId', '=', userId);

export const findPurchase = (db, userId, id) =>
  purchasesOf(db, userId).where('id', '=', id).executeTakeFirst();

export const findLongestPurchase = (db, userId) =>
  purchasesOf(db, userId).orderBy('expiresAt', 'desc').limit(1).executeTakeFirst();

export const insertPurchase = (db, purchase) =>
  db.insertInto('sandboxPurchases').values(purchase).execute();
