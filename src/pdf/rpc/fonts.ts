export type FontScript = 'latin' | 'arabic' | 'hebrew' | 'jp' | 'kr' | 'sc' | 'tc' | 'emoji';
