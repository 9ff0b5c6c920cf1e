// The dev entry point on a phone. The browser's is index.tsx, whose imports Metro cannot bundle here.
import { registerRootComponent } from 'expo';

import { createPhoneEnvironment } from './create-phone-environment';
import { DevRoot } from './dev-root';

const environment = createPhoneEnvironment();

registerRootComponent(() => <DevRoot environment={environment} />);
