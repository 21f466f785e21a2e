/** The registers of a document's recordings. One that is not finished stays on its device. */
import { z } from 'zod';
import type { AudioClip } from '../../domain/entities';
import { clipSchema } from '../../storage/archive/archiveFormat';
import { sql } from '../../storage/database/sql';
import { readClips, upsertClips } from '../../storage/rows/clipRows';
import { recomputeTotals } from '../../storage/rows/documentRows';
import { findFileRef } from '../replica/fileRefs';
import { CLIP_PREFIX, parseKey } from '../replica/keys';
import type { Register } from '../replica/Register';
import { matchPrefix } from '../replica/Replica';
import { encodeOptional, encodeValue, getValue, type LocalValues } from '../replica/values';
import { findLocalPage, getSharedPageId } from './localPages';
import type { ScopeContext } from './ScopeContext';

const FLAG_PREFIX = 'flag/';

const { name: nameSchema, pageVisits: visitsSchema, resumePoint: resumeSchema } = clipSchema.shape;
const audioSchema = z.object({ fileId: z.string(), durationMs: z.number(), startedAt: z.number() });
const offsetSchema = z.number().nonnegative();

function getClipKey(clipId: string, field: string): string {
  return `${CLIP_PREFIX}${clipId}/${field}`;
}

function listClipValues(clip: AudioClip, fileRef: string): LocalValues {
  const { id, durationMs, startedAt, name, flags, resumePoint } = clip;
  const visits = clip.pageVisits.map((visit) => ({
    ...visit,
    pageId: getSharedPageId(visit.pageId),
  }));
  const audio = {
    fileId: fileRef,
    durationMs: Math.round(durationMs!),
    startedAt: Math.round(startedAt),
  };
  return new Map([
    [getClipKey(id, 'audio'), encodeValue(audio)],
    [getClipKey(id, 'name'), encodeOptional(name)],
    [getClipKey(id, 'visits'), encodeValue(visits)],
    [getClipKey(id, 'resume'), encodeOptional(resumePoint)],
    ...flags.map(
      (flag) => [getClipKey(id, FLAG_PREFIX + flag.id), encodeValue(flag.offsetMs)] as const,
    ),
  ]);
}

function readDocumentClips({ transaction, scopeId }: ScopeContext): Promise<AudioClip[]> {
  return readClips(transaction, sql`document_id = ${scopeId}`);
}

export async function readClipValues(context: ScopeContext): Promise<LocalValues> {
  const registers = await context.replica.loadRegisters(matchPrefix(CLIP_PREFIX));
  const values: LocalValues = new Map();
  const skippedIds = new Set<string>();
  for (const clip of await readDocumentClips(context)) {
    const fileRef = clip.durationMs === null ? null : await context.getFileRef(clip.fileId);
    if (fileRef === null) skippedIds.add(clip.id);
    else for (const [key, value] of listClipValues(clip, fileRef)) values.set(key, value);
  }
  for (const { key } of registers) {
    if (!values.has(key) && !skippedIds.has(parseKey(key).id)) values.set(key, null);
  }
  return values;
}

async function resolveClip(
  context: ScopeContext,
  identity: Pick<AudioClip, 'id' | 'fileId' | 'durationMs' | 'startedAt'>,
  registers: readonly Register[],
): Promise<AudioClip> {
  const { transaction, replica, scopeId: documentId } = context;
  const getRegister = (field: string): Register =>
    replica.getRegister(getClipKey(identity.id, field));
  const flags = registers.flatMap((register) => {
    const { rest } = parseKey(register.key);
    const offsetMs = rest.startsWith(FLAG_PREFIX) ? getValue(offsetSchema, register) : null;
    return offsetMs === null ? [] : { id: rest.slice(FLAG_PREFIX.length), offsetMs };
  });
  const visits = getValue(visitsSchema, getRegister('visits')) ?? [];
  const localPageIds = new Map<string, string | undefined>();
  for (const pageId of new Set(visits.map((visit) => visit.pageId))) {
    localPageIds.set(pageId, (await findLocalPage(transaction, documentId, pageId))?.id);
  }
  return {
    ...identity,
    documentId,
    name: getValue(nameSchema, getRegister('name')),
    flags: flags.sort((first, second) => first.offsetMs - second.offsetMs),
    pageVisits: visits.map((visit) => ({
      ...visit,
      pageId: localPageIds.get(visit.pageId) ?? visit.pageId,
    })),
    resumePoint: getValue(resumeSchema, getRegister('resume')),
  };
}

async function writeClip(
  { transaction, scopeId: documentId }: ScopeContext,
  clipId: string,
  [oldClip, clip]: readonly (AudioClip | null)[],
): Promise<void> {
  if (encodeOptional(oldClip) === encodeOptional(clip)) return;
  const isRow = sql`document_id = ${documentId} AND id = ${clipId}`;
  if (!clip) await transaction.runStatement(sql`DELETE FROM clips WHERE ${isRow}`);
  else {
    await upsertClips(transaction, [clip]);
    await transaction.runStatement(sql`
      UPDATE clips SET name = ${clip.name}, flags = ${clip.flags}, page_visits = ${clip.pageVisits},
        resume_point = ${clip.resumePoint}
      WHERE ${isRow}`);
  }
  if (
    oldClip &&
    clip &&
    encodeValue({ ...oldClip, resumePoint: clip.resumePoint }) === encodeValue(clip)
  ) {
    transaction.recordChange({ type: 'clipField', documentId, clipId, field: 'resumePoint' });
  } else {
    transaction.recordChange({ type: 'clip', documentId, clipId });
    await recomputeTotals(transaction, documentId);
  }
}

/** A recording whose audio is missing stays pending. */
export async function applyClips(context: ScopeContext): Promise<void> {
  const { replica } = context;
  const pendingRegisters = await replica.loadRegisters(
    sql`${matchPrefix(CLIP_PREFIX)} AND is_pending`,
  );
  if (pendingRegisters.length === 0) return;
  const localClips = await readDocumentClips(context);
  for (const id of new Set(pendingRegisters.map(({ key }) => parseKey(key).id))) {
    const registers = await replica.loadRegisters(matchPrefix(getClipKey(id, '')));
    const oldClip = localClips.find((clip) => clip.id === id) ?? null;
    const audioRegister = replica.getRegister(getClipKey(id, 'audio'));
    const audio = getValue(audioSchema, audioRegister);
    const fileRef = audio && findFileRef(encodeValue(audio));
    if (!audio || !fileRef) {
      if (audioRegister.baseline.value !== null) await writeClip(context, id, [oldClip, null]);
      for (const register of registers) register.markApplied(null);
      continue;
    }
    const oldFileId = oldClip?.durationMs === null ? null : oldClip?.fileId;
    const fileId = await context.findFile(fileRef, oldFileId);
    if (fileId === null) continue;
    const clip = await resolveClip(context, { ...audio, id, fileId }, registers);
    await writeClip(context, id, [oldClip, clip]);
    const values = listClipValues(clip, fileRef);
    for (const key of new Set([...values.keys(), ...registers.map((register) => register.key)])) {
      replica.getRegister(key).markApplied(values.get(key) ?? null);
    }
  }
}
