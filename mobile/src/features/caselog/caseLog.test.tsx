import { screen, waitFor } from '@testing-library/react-native';

import { buildCase, renderTraineeTab, TODAY } from '@test/professionalRecord';
import { fillField, pickDate, pressControl, setConnection } from '@test/renderApp';

function openCaseLog(cases = [buildCase()]) {
  return renderTraineeTab('Cases', { '/case-logs': cases });
}

it('repeats the last case for today in two taps', async () => {
  const { server } = await openCaseLog([
    buildCase({ date: '2027-01-04' }),
    buildCase({ procedureType: 'Cardiac', techniques: ['central_line'] }),
  ]);

  await pressControl('Repeat last');
  await pressControl('Save');

  await screen.findByText('Case saved');
  expect(server.listRecords('/case-logs')[2]).toMatchObject({
    date: TODAY,
    procedureType: 'Cardiac',
    techniques: ['central_line'],
  });
});

it('keeps the date and clears the procedure after Save and add another', async () => {
  const { services } = await openCaseLog();
  await pressControl('Repeat last');
  await pickDate(services, 'Date', '2027-01-05');

  await pressControl('Save and add another');

  expect(await screen.findByLabelText('Procedure: not set')).toBeVisible();
  expect(screen.getByLabelText('Date: Jan 5, 2027')).toBeVisible();
});

it('assumes no clinical value for a new case', async () => {
  await openCaseLog([]);
  await pressControl('Log your first case');

  await pressControl('Save');

  for (const message of ['Choose the anesthesia type.', 'Choose the ASA class.', 'Choose the patient’s age.']) {
    expect(await screen.findByText(message)).toBeVisible();
  }
});

it('refuses a case in the future', async () => {
  const { services } = await openCaseLog();
  await pressControl('Repeat last');
  await pickDate(services, 'Date', '2027-01-10');

  await pressControl('Save');

  expect(await screen.findByText('This date is in the future.')).toBeVisible();
});

it('queues a case that is logged offline and sends it on reconnect', async () => {
  const app = await openCaseLog();
  await pressControl('Repeat last');
  await setConnection(app, false);
  await pressControl('Save');
  await screen.findByText('Waiting to sync');

  await setConnection(app, true);

  await waitFor(() => expect(app.server.listRecords('/case-logs')).toHaveLength(2));
});

it('deletes an edited case without also asking to discard the edit', async () => {
  await openCaseLog();
  await pressControl('Intra-abdominal');
  await fillField('Hours', '3');

  await pressControl('Delete case');
  await pressControl('Delete');

  expect(await screen.findByText('No cases yet')).toBeVisible();
});

it('measures progress against an edited target', async () => {
  await openCaseLog();
  await pressControl('See all case targets');
  await pressControl('Edit targets');
  await fillField('All cases', '700');

  await pressControl('Save');

  expect(await screen.findByText('1 of 700')).toBeVisible();
});

it('exports only the cases that match the filter', async () => {
  const { services } = await openCaseLog([
    buildCase(),
    buildCase({ procedureType: 'Colonoscopy', anesthesiaType: 'mac' }),
  ]);
  await pressControl('Filter');
  await pressControl('MAC', 'checkbox');
  await pressControl('Apply');
  await pressControl('Export');

  await pressControl('Share PDF');

  const [[html]] = services.printing.renderPdf.mock.calls;
  expect(html).toContain('Colonoscopy');
  expect(html).not.toContain('Intra-abdominal');
});

it('mounts only the visible rows of 5,000 cases', async () => {
  await openCaseLog(Array.from({ length: 5000 }, () => buildCase()));

  expect((await screen.findAllByText('Intra-abdominal')).length).toBeLessThan(40);
});
