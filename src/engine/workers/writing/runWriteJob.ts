import type { WriteJob } from '../../rpc/writeJob';
import { writeCopy } from '../writer/copy/writeCopy';
import { FileEditor } from '../writer/editing/FileEditor';
import { writeAnnotated } from '../writer/export/writeAnnotated';
import { writeImages } from '../writer/export/writeImages';
import { writeNotebook } from '../writer/export/writeNotebook';
import { runWithSourceFiles } from '../writer/objects/sourceFile';
import { writePagePlan } from '../writer/pagePlan/writePagePlan';
import type { WriteContext, WriteOutput } from '../writer/writeContext';

export function runWriteJob(job: WriteJob, context: WriteContext): Promise<WriteOutput> {
  switch (job.type) {
    case 'notebook':
      return writeNotebook(job, context);
    case 'images':
      return writeImages(job, context);
    case 'annotated':
      return runWithSourceFiles([job.source], context, ([file]) =>
        writeAnnotated(job, file, context),
      );
    case 'decrypted':
      return runWithSourceFiles([job.source], context, ([file]) =>
        new FileEditor(file).saveFile(job.source.path, { shouldDecrypt: true }),
      );
    case 'copy':
      return writeCopy(job, context);
    case 'pagePlan':
      return writePagePlan(job, context);
  }
}
