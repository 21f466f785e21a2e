export { isEditableCopy, openEditableCopy } from './openEditableCopy';
export { writeEditableCopy } from './writeEditableCopy';
