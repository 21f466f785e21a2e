import { useEffect, useState, type ReactNode } from 'react';
import { WarmUpCanvas } from '../../canvas/scene/WarmUpCanvas';
import { useServices } from '../../services/AppServices';

/** Lets the first screen load before this work starts. */
const PRELOAD_DELAY_MS = 300;
const WARM_UP_DURATION_MS = 500;

/** Does once, after start-up, the work that would otherwise delay the first document. */
export function EditorPreloader(): ReactNode {
  const services = useServices();
  const [isWarmingUp, setIsWarmingUp] = useState(false);
  useEffect(() => {
    let timer = setTimeout(() => {
      // The router evaluates a screen's modules only when it first shows the screen.
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle.
      require('../workspace/ReaderScreen');
      setIsWarmingUp(true);
      timer = setTimeout(() => setIsWarmingUp(false), WARM_UP_DURATION_MS);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWarmingUp && <WarmUpCanvas services={services} />;
}
