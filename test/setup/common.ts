import fc from 'fast-check';

import { setTimeZone } from '../time-zone';

fc.configureGlobal({ seed: 20_270_110 });

afterEach(() => setTimeZone('UTC'));
