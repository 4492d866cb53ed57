import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { FullResult, Reporter, TestCase } from '@playwright/test/reporter';

const FEATURES_DIRECTORY = path.join(__dirname, '../../mobile/src/features');

/** These render without waiting for a request. */
// prettier-ignore
const SCREENS_WITHOUT_QUERY = [
  'AddCredential', 'AddOrganization', 'AppLock', 'CertificateDrafts', 'ChangeEmail', 'ChangePassword', 'CodeEntry',
  'CodeRequest', 'ConfirmEmail', 'CorrectPunch', 'DeleteAccount', 'EditOrganization', 'FormBuilder', 'FormPreview',
  'Import', 'ImportFile', 'InviteMembers', 'More', 'NewPassword', 'OrganizationSettings', 'Profile', 'ProfileSetup',
  'RecoveryCodes', 'Reports', 'RequestCorrection', 'RequirementSetForm', 'SecondStep', 'Settings', 'SignIn', 'SignUp',
  'Sync', 'TwoStepSetup', 'Welcome',
];

/** These open only from a screen that has already loaded their data. */
// prettier-ignore
const SCREENS_WITH_CACHED_QUERY = [
  'CaseForm', 'CaseTargets', 'CaseTotals', 'CredentialOffers', 'DocumentForm', 'EditCaseTargets', 'EditCreditTargets',
  'EducationForm', 'ExpenseForm', 'FormTemplate', 'ImportColumns', 'MilestoneForm', 'ResumeForm', 'ShiftRisks',
  'TaxSummary', 'WorkHistoryForm',
];

/** Fails the screenshot run when a registered screen has no screenshot, or none of its loading and error states. */
export default class ScreenCoverageReporter implements Reporter {
  private readonly annotations: TestCase['annotations'] = [];

  onTestEnd({ annotations }: TestCase) {
    this.annotations.push(...annotations);
  }

  async onEnd(): Promise<Partial<FullResult>> {
    const exemptScreens = [...SCREENS_WITHOUT_QUERY, ...SCREENS_WITH_CACHED_QUERY];
    const withoutScreenshot = this.listScreensWithout('screen');
    const withoutRequestStates = this.listScreensWithout('requestStates').filter(
      (screen) => !exemptScreens.includes(screen),
    );
    if (withoutScreenshot.length > 0) console.error(`Screens without a screenshot: ${withoutScreenshot.join(', ')}`);
    if (withoutRequestStates.length > 0) {
      console.error(`Screens without loading and error screenshots: ${withoutRequestStates.join(', ')}`);
      console.error(`Call saveRequestStates for each, or exempt it in ${path.basename(__filename)}.`);
    }
    return withoutScreenshot.length + withoutRequestStates.length > 0 ? { status: 'failed' } : {};
  }

  private listScreensWithout(annotationType: string) {
    return listRegisteredScreens().filter(
      (screen) => !this.annotations.some(({ type, description }) => type === annotationType && description === screen),
    );
  }
}

/** Returns the property names of the `RouteParams` interface in each feature's routes.ts. */
function listRegisteredScreens() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'routes.ts')
    .map((filePath) => readFileSync(path.join(FEATURES_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => /interface RouteParams \{.*?^ {2}\}/ms.exec(source)?.[0].match(/(?<=^ {4})\w+(?=:)/gm) ?? []);
}
