export * from '../../documents/SaveQueue';
