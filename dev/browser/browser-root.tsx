import type { ReactElement } from 'react';

import { DevRoot } from '../dev-root';
import { createBrowserEnvironment } from './create-browser-environment';

const environment = createBrowserEnvironment();

export default function BrowserRoot(): ReactElement {
  return <DevRoot environment={environment} />;
}
