import type {User} from '../../models/accounts';
import type {Language} from '../../models/language';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId, randomCode} from '../platform/ids';

type Role = User['roles'][number];

const columns = sql`
  u.id, u.phone, u.display_name, u.roles, u.member_until, u.referral_code, u.email,
  u.language, u.created_at`;

export function readUser(db: Queries, id: string): Promise<User> {
  return db.one(sql`SELECT ${columns} FROM users u WHERE id = ${id}`);
}

export function findUserByPhone(db: Queries, phone: string): Promise<User | undefined> {
  return db.row(sql`SELECT ${columns} FROM users u WHERE phone = ${phone}`);
}

export function findUserOfSession(
  db: Queries,
  sessionId: string,
): Promise<(User & {storeId: string | null}) | undefined> {
  return db.row(sql`
    SELECT ${columns}, (SELECT id FROM stores WHERE owner_id = u.id) AS store_id
    FROM users u WHERE u.id = (SELECT user_id FROM sessions WHERE id = ${sessionId})`);
}

export async function findOrCreateUser(
  tx: Transaction,
  phone: string,
  language: Language,
): Promise<User> {
  tx.send(sql`
    INSERT INTO users (id, phone, referral_code, language, created_at)
    VALUES (${newId()}, ${phone}, ${randomCode(6)}, ${language}, ${tx.now})
    ON CONFLICT DO NOTHING`);
  // Still missing means that the referral code was taken.
  return (await findUserByPhone(tx, phone)) ?? findOrCreateUser(tx, phone, language);
}

export function updateProfile(
  tx: Transaction,
  id: string,
  {displayName, language}: Partial<Pick<User, 'displayName' | 'language'>>,
): Promise<User> {
  return tx.one(sql`
    UPDATE users u
    SET display_name = coalesce(${displayName}, display_name),
      language = coalesce(${language}, language)
    WHERE id = ${id} RETURNING ${columns}`);
}

export function setEmail(tx: Transaction, id: string, email: string | null): Promise<User> {
  return tx.one(sql`UPDATE users u SET email = ${email} WHERE id = ${id} RETURNING ${columns}`);
}

export function grantRole(tx: Transaction, id: string, role: Role): void {
  tx.send(sql`
    UPDATE users SET roles = array_append(roles, ${role})
    WHERE id = ${id} AND ${role} <> ALL (roles)`);
}

export function revokeRole(tx: Transaction, id: string, role: Role): void {
  tx.send(sql`UPDATE users SET roles = array_remove(roles, ${role}) WHERE id = ${id}`);
}
