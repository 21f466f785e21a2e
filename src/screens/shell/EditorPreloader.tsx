import { useEffect, useState, type ReactNode } from 'react';
import { WarmUpCanvas } from '../../canvas/scene/WarmUpCanvas';
import { useServices } from '../../services/AppServices';

/** Defers the preload until the first screen has loaded. */
const PRELOAD_DELAY_MS = 300;
const WARM_UP_DURATION_MS = 500;

export interface EditorPreloaderProps {
  /** Evaluates the workspace's modules, which the router does only when it first shows the screen. */
  readonly loadWorkspace: () => void;
}

/** Runs once, after start-up, the initialisation that would otherwise delay the first document. */
export function EditorPreloader({ loadWorkspace }: EditorPreloaderProps): ReactNode {
  const services = useServices();
  const [isWarmingUp, setIsWarmingUp] = useState(false);
  useEffect(() => {
    let timer = setTimeout(() => {
      loadWorkspace();
      setIsWarmingUp(true);
      timer = setTimeout(() => setIsWarmingUp(false), WARM_UP_DURATION_MS);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [loadWorkspace]);
  return isWarmingUp && <WarmUpCanvas services={services} />;
}
