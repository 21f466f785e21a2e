import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { EngineHost } from '../../platform/EngineHost';
import type { PdfEngineClient } from '../../engine/PdfEngineClient';

interface PdfEngineMountProps {
  readonly client: PdfEngineClient;
  readonly Host: EngineHost;
}

/** Must be mounted at the app's root: a WebView inside an inactive screen can be frozen. */
export const PdfEngineMount = observer(function PdfEngineMount({
  client: { channel },
  Host,
}: PdfEngineMountProps): ReactElement {
  return <Host key={channel.channelId} {...channel.hostProps} />;
});
