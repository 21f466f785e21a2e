export * from '../../documents/PdfSessions';
