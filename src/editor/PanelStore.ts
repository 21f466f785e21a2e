export * from './reader/PanelStore';
