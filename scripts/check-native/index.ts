import { checkBundles } from './bundles';
import { expectBackup } from './expectations/backup';
import { expectBase } from './expectations/base';
import { expectBilling } from './expectations/billing';
import { expectBrand } from './expectations/brand';
import { expectCloud } from './expectations/cloud';
import { expectContacts } from './expectations/contacts';
import { expectLock } from './expectations/lock';
import { expectPurposeStrings } from './expectations/purpose-strings';
import { expectReminders } from './expectations/reminders';
import { expectStudio } from './expectations/studio';
import { expectWidgets } from './expectations/widgets';
import { prebuildProjects } from './projects';
import { checkSyntax } from './syntax';

const EXPECTATIONS = [
  expectBase,
  expectBrand,
  expectPurposeStrings,
  expectReminders,
  expectLock,
  expectBackup,
  expectContacts,
  expectStudio,
  expectBilling,
  expectCloud,
  expectWidgets,
];

async function checkProjects(): Promise<void> {
  const projects = await prebuildProjects();
  for (const expectation of EXPECTATIONS) expectation(projects);
}

const CHECKS = { syntax: checkSyntax, projects: checkProjects, bundles: checkBundles };

/** Runs the checks named on the command line, or all of them. */
async function main(named: readonly string[]): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    if (named.length > 0 && !named.includes(name)) continue;
    await check();
    console.log(`Native ${name}: ok`);
  }
}

void main(process.argv.slice(2));
