import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { FullResult, Reporter, TestCase } from '@playwright/test/reporter';

const FEATURES_DIRECTORY = path.join(__dirname, '../../mobile/src/features');

/** Fails the screenshot run when a registered screen is in no screenshot. */
export default class ScreenCoverageReporter implements Reporter {
  private readonly missingScreens = new Set(listRegisteredScreens());

  onTestEnd({ annotations }: TestCase) {
    for (const { type, description = '' } of annotations) {
      if (type === 'screen') this.missingScreens.delete(description);
    }
  }

  async onEnd(): Promise<Partial<FullResult>> {
    if (this.missingScreens.size === 0) return {};
    console.error(`Screens without a screenshot: ${[...this.missingScreens].join(', ')}`);
    return { status: 'failed' };
  }
}

/** Returns the property names of the `RouteParams` interface in each feature's routes.ts. */
function listRegisteredScreens() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'routes.ts')
    .map((filePath) => readFileSync(path.join(FEATURES_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => /interface RouteParams \{.*?^ {2}\}/ms.exec(source)?.[0].match(/(?<=^ {4})\w+(?=:)/gm) ?? []);
}
