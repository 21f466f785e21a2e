import type { Document } from '../../domain/entities';
import type { PagePlan } from '../../domain/pages/pagePlan';

export interface PendingVerification {
  /** The file that `plan` produced. Its page indexes are those of the source files. */
  readonly fileId: string;
  readonly plan: PagePlan;
  readonly sourceFileIds: readonly string[];
  /** The document whose password opens the file, or null if it needs none. */
  readonly lockedDocumentId: string | null;
}

export interface VerificationFailure {
  readonly fileId: string;
  readonly documentName: string;
  /** The document that holds the previous version. Null if the plan left its sources unchanged. */
  readonly restored: Pick<Document, 'id' | 'name'> | null;
}

/** While the verification of a written PDF is pending, the files of its sources are not deleted. */
export interface VerificationRepository {
  /** Call it before `plan` is applied. Discarding the file removes the verification. */
  addVerification(fileId: string, plan: PagePlan): Promise<void>;
  listVerifications(): Promise<PendingVerification[]>;
  /** Releases the sources. */
  removeVerification(fileId: string): Promise<void>;
  /** Records a failure, and adds the version that the plan replaced to the library. */
  failVerification(fileId: string): Promise<void>;
  listFailures(): Promise<VerificationFailure[]>;
  removeFailure(fileId: string): Promise<void>;
}
