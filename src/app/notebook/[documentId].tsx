export { NotebookScreen as default } from '../../screens/workspace/NotebookScreen';
