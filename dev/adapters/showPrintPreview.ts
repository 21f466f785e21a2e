const BUTTON_STYLE =
  'min-height:44px;padding:0 20px;border:0;border-radius:14px;font:inherit;cursor:pointer';

const DIALOG_HTML = `
  <header style="display:flex;align-items:center;gap:8px;padding:12px 16px">
    <span style="flex:1;font-size:18px">Print preview</span>
    <form method="dialog"><button style="${BUTTON_STYLE}">Cancel</button></form>
    <button name="print" style="${BUTTON_STYLE};background:#14523c;color:#fff">Send to printer</button>
  </header>
  <iframe title="Print preview" data-testid="print-preview" style="flex:1;border:0"></iframe>`;

/** Shows `pdf` in the browser's own viewer, in place of a phone's print dialog. */
export function showPrintPreview(pdf: Blob): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Print preview';
  dialog.style.cssText =
    'display:flex;flex-direction:column;width:900px;height:100%;padding:0;border:0;' +
    'border-radius:22px;color-scheme:light dark;font:600 15px system-ui,sans-serif';
  dialog.innerHTML = DIALOG_HTML;
  const frame = dialog.querySelector('iframe')!;
  frame.src = URL.createObjectURL(pdf);
  dialog
    .querySelector('[name=print]')!
    .addEventListener('click', () => frame.contentWindow?.print());
  dialog.addEventListener('close', () => {
    URL.revokeObjectURL(frame.src);
    dialog.remove();
  });
  document.body.append(dialog);
  dialog.showModal();
}
