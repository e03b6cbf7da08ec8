import { TestEnvironment } from 'jest-environment-node';
import { loadYoga } from 'yoga-layout/load';

/** Provides Yoga as a global: it is an ES module, which Jest's CommonJS loader cannot import. */
export default class NativeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Yoga = await loadYoga();
  }
}
