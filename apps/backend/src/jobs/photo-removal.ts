import type { Expression, SqlBool } from "kysely";
import type { Services } from "@/services";

/** Removes the rows of `photos` that meet `condition`, and their files. */
export async function removePhotos(
  { db, mediaStore }: Services,
  condition: Expression<SqlBool>,
): Promise<void> {
  const photos = await db
    .selectFrom("photos")
    .select("url")
    .where(condition)
    .execute();

  for (const { url } of photos) {
    // The row goes only if its file did, so an interruption leaves no file that nothing points to.
    await db.transaction().execute(async (trx) => {
      // Waits for a write that is attaching the photo, so that the condition then sees it.
      await trx
        .selectFrom("photos")
        .select("url")
        .where("url", "=", url)
        .forUpdate()
        .execute();
      const { numDeletedRows } = await trx
        .deleteFrom("photos")
        .where("url", "=", url)
        .where(condition)
        .executeTakeFirst();
      if (numDeletedRows > 0) await mediaStore.remove(url);
    });
  }
}
