import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Organization } from './organizations';

export const LONG_NAME = 'Maria-Guadalupe Featherstonehaugh-Oyelaran';
export const LONG_TITLE = 'Greater Riverbend University Health System clinical rotation, spring and summer cohort';
export const LONG_TEXT =
  'I have read the policies of each clinical site on controlled substances, patient privacy and infection control, and I will report any exposure or discrepancy the same day.';

export function createAttestation(organization: Organization, overrides: object = {}) {
  return organization.sendRequest('PUT', `/form-templates/${randomUUID()}`, {
    title: 'Health attestation',
    fields: [
      { key: 'name', label: 'Full name', type: 'text', required: true, prefill: 'name' },
      { key: 'signature', label: 'Signature', type: 'signature', required: true },
    ],
    ...overrides,
  });
}

export function createPlan(organization: Organization, plan: object) {
  return organization.sendRequest('PUT', `/onboarding-plans/${randomUUID()}`, plan);
}

/** Writes a row of loops on the signature pad with touch input, which would scroll the page if the pad let it. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.click({ trial: true });
  const { x, y, width, height } = await pad.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  const sampleCount = 60;
  for (let index = 0; index <= sampleCount; index++) {
    const progress = index / sampleCount;
    const angle = 11 * Math.PI * progress;
    const point = {
      x: x + width * (0.12 + 0.74 * progress + 0.06 * Math.sin(angle)),
      y: y + height * (0.55 + (0.36 - 0.26 * progress) * Math.cos(angle)),
    };
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('img', { name: 'Signature pad, signed' }).waitFor();
}
