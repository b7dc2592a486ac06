import type {User} from '../../models/accounts';
import type {Language} from '../../models/language';
import type {PaymentMethod} from '../../models/orderFlow';
import {type Queries, sql, type Transaction} from '../platform/database';
import {newId, randomCode} from '../platform/ids';

type Role = User['roles'][number];

const columns = sql`
  u.id, u.phone, u.display_name, u.roles, u.member_until, u.referral_code, u.email,
  u.language, u.created_at`;

// Waits for a deletion that is under way, and holds off one that has not begun.
const living = sql`NOT deleted FOR KEY SHARE`;

/** Keeps the account until this transaction ends. False when it has been deleted. */
export async function holdAccount(tx: Transaction, id: string): Promise<boolean> {
  return (await tx.run(sql`SELECT FROM users WHERE id = ${id} AND ${living}`)) > 0;
}

/** Waits for whatever holds the account or is adding a row that refers to it. */
export function lockAccount(tx: Transaction, id: string): void {
  tx.send(sql`SELECT FROM users WHERE id = ${id} FOR UPDATE`);
}

export function readUser(db: Queries, id: string): Promise<User> {
  return db.one(sql`SELECT ${columns} FROM users u WHERE id = ${id}`);
}

export function findUser(db: Queries, id: string): Promise<User | undefined> {
  return db.row(sql`SELECT ${columns} FROM users u WHERE id = ${id}`);
}

export function findUserByPhone(db: Queries, phone: string): Promise<User | undefined> {
  return db.row(sql`SELECT ${columns} FROM users u WHERE phone = ${phone} AND ${living}`);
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

export function setPaymentMethod(tx: Transaction, id: string, method: PaymentMethod): void {
  tx.send(sql`UPDATE users SET payment_method = ${method} WHERE id = ${id}`);
}

export function grantRole(tx: Transaction, id: string, role: Role): void {
  tx.send(sql`
    UPDATE users SET roles = array_append(roles, ${role})
    WHERE id = ${id} AND ${role} <> ALL (roles)`);
}

export function revokeRole(tx: Transaction, id: string, role: Role): void {
  tx.send(sql`UPDATE users SET roles = array_remove(roles, ${role}) WHERE id = ${id}`);
}

export function findUserByReferralCode(db: Queries, code: string): Promise<User | undefined> {
  return db.row(sql`SELECT ${columns} FROM users u WHERE referral_code = ${code} AND ${living}`);
}

/** A user's row is the lock on their memberships, and on the commissions that those earned. */
export function lockMember(
  tx: Transaction,
  id: string,
): Promise<{memberUntil: string | null; memberReminderAt: string | null}> {
  return tx.one(sql`
    SELECT member_until, member_reminder_at FROM users WHERE id = ${id} FOR NO KEY UPDATE`);
}

export function setMemberUntil(
  tx: Transaction,
  id: string,
  lastDay: string | null,
  remindAt: Date | null,
): void {
  tx.send(sql`
    UPDATE users SET member_until = ${lastDay}, member_reminder_at = ${remindAt} WHERE id = ${id}`);
}

export function readMembersToRemind(db: Queries, now: Date, take: number): Promise<{id: string}[]> {
  return db.rows(sql`
    SELECT id FROM users WHERE member_reminder_at <= ${now} ORDER BY member_reminder_at LIMIT ${take}`);
}
