import type { Page } from '@companion/core/api/common';
import type { Certificate } from '@companion/core/api/training';
import { fullNameOf } from '@companion/core/people/names';
import { and, eq } from 'drizzle-orm';
import { found } from '../editing/found';
import { mapPage, newestFirst } from '../editing/newestFirst';
import { readableCode } from '../editing/readableCode';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { certificates } from './tables';

/** Does nothing if the member already has this course's certificate. */
export async function issueCertificate(
  tx: Queryable,
  userId: string,
  course: { id: string; title: string },
  now: Date,
): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  await tx
    .insert(certificates)
    .values({
      userId,
      courseId: course.id,
      number: readableCode(),
      fullName: fullNameOf(found(user)),
      courseTitle: course.title,
      issuedAt: now,
    })
    .onConflictDoNothing({ target: [certificates.userId, certificates.courseId] });
}

export async function findCertificate(
  db: Queryable,
  userId: string,
  courseId: string,
): Promise<Certificate | null> {
  const [row] = await db
    .select()
    .from(certificates)
    .where(and(eq(certificates.userId, userId), eq(certificates.courseId, courseId)));
  return row ? toCertificate(row) : null;
}

export async function listCertificates(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Certificate>> {
  const query = newestFirst(certificates.issuedAt, certificates.id, cursor);
  const rows = await db
    .select()
    .from(certificates)
    .where(and(eq(certificates.userId, userId), query.where))
    .orderBy(...query.orderBy)
    .limit(query.limit);
  return mapPage(
    query.page(rows, (row) => row.issuedAt),
    toCertificate,
  );
}

function toCertificate(row: typeof certificates.$inferSelect): Certificate {
  return { ...row, issuedAt: row.issuedAt.toISOString() };
}
