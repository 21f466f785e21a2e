import { deriveId } from '../../domain/id';
import { getBaseName } from '../../domain/library/names';
import { enqueueChanges } from '../../storage/database/outbox';
import { sql } from '../../storage/database/sql';
import { copyDocuments } from '../../storage/operations/copyContent';
import { readDocument } from '../../storage/rows/documentRows';
import { findUnusedPageIdPrefix } from '../../storage/rows/pageIds';
import { readPages } from '../../storage/rows/pageRows';
import { MARKER_PREFIX } from '../replica/keys';
import { matchPrefix } from '../replica/Replica';
import type { ScopeContext } from './ScopeContext';

/**
 * Copies the document as this device has it, before a merge changes it. Devices that show the same
 * edits and have the same `cause` make one copy between them.
 */
export async function saveConflictCopy(context: ScopeContext, cause: string): Promise<void> {
  const { transaction, scopeId } = context;
  const document = await readDocument(transaction, scopeId);
  const pageIds = (await readPages(transaction, scopeId)).map(({ id }) => id);
  const markerKeys = await transaction.selectRows<string>(sql`
    SELECT json_quote(key) FROM sync_registers
    WHERE scope_id = ${scopeId} AND ${matchPrefix(MARKER_PREFIX)} AND is_live AND NOT is_pending`);
  const id = deriveId(scopeId, cause, pageIds.join(), markerKeys.join());
  const isKnown = await transaction.selectNumber(sql`
    SELECT 1 FROM documents WHERE id = ${id} UNION SELECT 1 FROM sync_scopes WHERE id = ${id}`);
  if (!isKnown) {
    const name = `${getBaseName(document.name, document.kind)} (conflict copy)`;
    const pageIdPrefix = await findUnusedPageIdPrefix(transaction, id);
    const changeCount = transaction.changes.length;
    await copyDocuments(transaction, [
      {
        ...document,
        sourceId: scopeId,
        id,
        name,
        pageIdPrefix,
        lastOpenedAt: null,
        isFavourite: false,
      },
    ]);
    await enqueueChanges(transaction, transaction.changes.slice(changeCount));
  }
  context.hasConflictCopy = true;
  await context.addNotice('conflictCopy', id);
}
