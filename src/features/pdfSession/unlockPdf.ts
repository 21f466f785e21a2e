export * from '../../documents/unlockPdf';
