import type { ExportPrompts } from '../../documents/export/exportServices';
import { formatCount, showChoiceDialog, showConfirmDialog } from '../../ui';

export const EXPORT_PROMPTS: Required<
  Pick<ExportPrompts, 'chooseHiddenWordRemoval' | 'confirmSignatureRemoval'>
> = {
  confirmSignatureRemoval: ({ name }) =>
    showConfirmDialog({
      title: 'Remove the digital signature?',
      message: `“${name}” is digitally signed. This copy can’t keep that signature, because it changes what was signed. The PDF in your library stays signed.`,
      confirmLabel: 'Remove and send',
      isDestructive: true,
    }),

  chooseHiddenWordRemoval: ({ name }, wordCount) =>
    showChoiceDialog({
      title: 'Remove the covered words?',
      message: `${formatCount(wordCount, 'word')} that you covered in “${name}” can still be copied out. The PDF is digitally signed, and a copy without them loses that signature.`,
      choices: [
        { value: false, label: 'Keep' },
        { value: true, label: 'Remove' },
      ],
    }),
};
