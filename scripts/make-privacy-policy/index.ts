import { writeFileSync } from 'node:fs';

import { POLICY_PATH, renderPrivacyPolicy } from './render';

writeFileSync(POLICY_PATH, renderPrivacyPolicy());
