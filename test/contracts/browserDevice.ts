import { browserFilePicker, createDroppedFiles } from '../../dev/adapters/browserDocumentInput';
import { BrowserDocumentOutput } from '../../dev/adapters/BrowserDocumentOutput';
import {
  browserClipboard,
  browserLifecycle,
  browserLinkOpener,
} from '../../dev/adapters/browserSystem';
import { OpfsFileSystem } from '../../dev/adapters/OpfsFileSystem';
import { DEVICE_CONTRACT, type Device, type TextFile } from './deviceContract';

function createDataTransfer(files: TextFile[]) {
  const dataTransfer = new DataTransfer();
  for (const { name, text } of files) dataTransfer.items.add(new File([text], name));
  return dataTransfer;
}

function createBrowserDevice(): Device {
  const fileSystem = new OpfsFileSystem();
  const clickedLinks: HTMLAnchorElement[] = [];
  let openedUrl = '';
  HTMLAnchorElement.prototype.click = function () {
    clickedLinks.push(this);
  };
  window.open = (url) => {
    openedUrl = String(url);
    return null;
  };
  return {
    fileSystem,
    filePicker: browserFilePicker,
    incomingFiles: createDroppedFiles(),
    documentOutput: new BrowserDocumentOutput(fileSystem),
    lifecycle: browserLifecycle,
    clipboard: browserClipboard,
    linkOpener: browserLinkOpener,
    choosePickerFiles(files) {
      HTMLInputElement.prototype.click = function () {
        this.files = createDataTransfer(files).files;
        this.dispatchEvent(new Event(files.length > 0 ? 'change' : 'cancel'));
      };
    },
    async sendFileToApp(file) {
      window.dispatchEvent(new DragEvent('drop', { dataTransfer: createDataTransfer([file]) }));
    },
    setInBackground(isInBackground) {
      Object.defineProperty(document, 'hidden', { value: isInBackground, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async takeOutgoingFile() {
      const { download, href } = clickedLinks.pop()!;
      return { name: download, text: await (await fetch(href)).text() };
    },
    readPrintedText: async () => (await fetch(document.querySelector('iframe')!.src)).text(),
    readClipboard: () => navigator.clipboard.readText(),
    getOpenedUrl: () => openedUrl,
  };
}

export function runContractCase(index: number) {
  return DEVICE_CONTRACT[index].runCase(createBrowserDevice());
}
