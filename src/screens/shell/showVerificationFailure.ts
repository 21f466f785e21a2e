import type { VerificationFailure } from '../../storage/api/verifications';
import { showNotice } from '../../features/backup/notices';

export async function showVerificationFailure({
  documentName,
  restored,
}: VerificationFailure): Promise<void> {
  const advice =
    restored === null
      ? 'The PDFs it was made from weren’t changed, so keep using those.'
      : `The version from before your page changes is next to it, with your notes, as “${restored.name}”.`;
  await showNotice(
    'A page wasn’t saved correctly',
    `A check of “${documentName}” found a page that differs from the original. ${advice}`,
  );
}
