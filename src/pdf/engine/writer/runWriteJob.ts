import type { WriteJob } from '../../rpc/writeJob';
import { FileEditor } from './export/FileEditor';
import { writeAnnotated } from './export/writeAnnotated';
import { writeNotebook } from './export/writeNotebook';
import { runWithSourceFiles } from './objects/sourceFile';
import { writePagePlan } from './pagePlan/writePagePlan';
import type { WriteContext, WriteOutput } from './writeContext';

export function runWriteJob(job: WriteJob, context: WriteContext): Promise<WriteOutput> {
  switch (job.type) {
    case 'notebook':
      return writeNotebook(job, context);
    case 'annotated':
      return runWithSourceFiles([job.source], context, ([file]) =>
        writeAnnotated(job, file, context),
      );
    case 'decrypted':
      return runWithSourceFiles([job.source], context, ([file]) =>
        new FileEditor(file).saveFile(job.source.path, { shouldDecrypt: true }),
      );
    case 'pagePlan':
      return writePagePlan(job, context);
  }
}
