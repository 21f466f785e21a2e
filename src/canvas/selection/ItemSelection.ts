export * from '../../editor/ItemSelection';
