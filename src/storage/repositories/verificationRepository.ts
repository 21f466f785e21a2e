import type { PagePlan } from '../../domain/pages/pagePlan';
import type { VerificationFailure, VerificationRepository } from '../api/verifications';
import type { CacheSession } from '../database/CacheSession';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { restoreReplacedFile, type ReplacedPage } from '../operations/restoreReplacedFile';
import { findDocument } from '../rows/documentRows';
import { PAGE_ORDER } from '../rows/pageOrder';
import { PAGE_TUPLE } from '../rows/pageRows';
import type { StorageContext } from './StorageContext';

/** A replaced document keeps its ID, also when a later plan has given it yet another file. */
const OUTPUT_DOCUMENT_ID = sql`iif(plan ->> '$.target.type' = 'replace',
  plan ->> '$.sourceDocumentIds[0]',
  (SELECT id FROM documents WHERE documents.file_id = pending_verifications.file_id))`;

interface VerificationRow {
  readonly documentId: string | null;
  readonly targetType: PagePlan['target']['type'];
  readonly sourceFileId: string;
  readonly sourcePages: readonly ReplacedPage[];
}

async function recordFailure(transaction: Transaction, fileId: string): Promise<void> {
  const row = await transaction.selectRow<VerificationRow>(sql`
    SELECT json_object('documentId', ${OUTPUT_DOCUMENT_ID}, 'targetType', plan ->> '$.target.type',
      'sourceFileId', source_file_ids ->> 0, 'sourcePages', json(source_page_ids))
    FROM pending_verifications WHERE file_id = ${fileId}`);
  const document = row?.documentId && (await findDocument(transaction, row.documentId));
  if (!row || !document) return;
  const restored =
    row.targetType === 'replace'
      ? await restoreReplacedFile(transaction, document, row.sourceFileId, row.sourcePages)
      : null;
  const failure: VerificationFailure = {
    fileId,
    documentName: document.name,
    restored: restored && { id: restored.id, name: restored.name },
  };
  await transaction.runStatement(sql`
    INSERT INTO verification_failures (file_id, data) VALUES (${fileId}, ${failure})`);
  transaction.recordChange({ type: 'verificationFailure', fileId });
}

function deleteVerification(session: CacheSession, fileId: string): Promise<unknown> {
  return session.runStatement(sql`DELETE FROM pending_verifications WHERE file_id = ${fileId}`);
}

export function createVerificationRepository({
  database,
  files,
}: StorageContext): VerificationRepository {
  return {
    addVerification: (fileId, plan) =>
      database.writeBookkeeping((session) =>
        session.runStatement(sql`
        INSERT INTO pending_verifications (file_id, plan, source_file_ids, source_page_ids)
        VALUES (${fileId}, ${plan},
          (SELECT json_group_array(file_id ORDER BY key) FROM json_each(${plan.sourceDocumentIds})
            CROSS JOIN documents ON documents.id = value),
          (SELECT json_group_array(iif(paper_style IS NULL, id, ${PAGE_TUPLE}) ORDER BY ${PAGE_ORDER})
            FROM pages WHERE document_id = ${plan.sourceDocumentIds[0]}))`),
      ),

    listVerifications: () =>
      database.selectRows(sql`
        SELECT json_object('fileId', file_id, 'plan', json(plan),
          'sourceFileIds', json(source_file_ids),
          'lockedDocumentId', (
            SELECT id FROM documents AS locked WHERE is_encrypted AND id = ${OUTPUT_DOCUMENT_ID}))
        FROM pending_verifications ORDER BY rowid`),

    async removeVerification(fileId) {
      await database.writeBookkeeping((session) => deleteVerification(session, fileId));
      await files.deleteReleasedFiles();
    },

    async failVerification(fileId) {
      await database.commitOperation(async (transaction) => {
        await recordFailure(transaction, fileId);
        await deleteVerification(transaction, fileId);
      });
      await files.deleteReleasedFiles();
    },

    listFailures: () => database.selectRows(sql`SELECT data FROM verification_failures`),

    removeFailure: (fileId) =>
      database.writeBookkeeping((session) =>
        session.runStatement(sql`DELETE FROM verification_failures WHERE file_id = ${fileId}`),
      ),
  };
}
