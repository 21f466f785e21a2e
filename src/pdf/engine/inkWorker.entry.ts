import { renderCanvas } from './browser/renderCanvas';
import { InkService } from './ink/InkService';

new InkService(
  {
    postMessage: (message) => self.postMessage(message),
    setListener: (listener) => (self.onmessage = ({ data }) => listener(data)),
  },
  renderCanvas,
);
