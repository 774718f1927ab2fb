import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 25;

/**
 * Runs `processDocument` on every result of `query`, one page concurrently.
 * A failure does not stop the other documents: all failures are thrown together at the end.
 */
export async function forEachDocument(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    await Promise.all(docs.map((snapshot) => processDocument(snapshot).catch((error) => errors.push(error))));
    if (docs.length < PAGE_SIZE) break;
    pageQuery = query.limit(PAGE_SIZE).startAfter(docs.at(-1));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Failed to process ${errors.length} documents`);
}
