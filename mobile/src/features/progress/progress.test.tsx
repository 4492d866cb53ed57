import { screen, waitFor } from '@testing-library/react-native';

import { buildCredential } from '@test/factories';
import { buildMilestone, renderTraineeTab, TODAY } from '@test/professionalRecord';
import { pressControl } from '@test/renderApp';

it('dates a milestone when it is checked', async () => {
  const { server } = await renderTraineeTab('Progress', { '/milestones': [buildMilestone({ dueOn: '2027-02-01' })] });

  await pressControl('Take the SEE', 'checkbox');

  await waitFor(() =>
    expect(server.listRecords('/milestones')).toMatchObject([{ dueOn: '2027-02-01', doneOn: TODAY }]),
  );
});

it('clears the date when a milestone is unchecked', async () => {
  await renderTraineeTab('Progress', { '/milestones': [buildMilestone({ doneOn: TODAY })] });

  await pressControl('Take the SEE', 'checkbox');

  expect(await screen.findByText('No due date')).toBeVisible();
});

it('marks a milestone overdue only after its due date', async () => {
  await renderTraineeTab('Progress', {
    '/milestones': [buildMilestone({ dueOn: TODAY }), buildMilestone({ title: 'Proposal', dueOn: '2027-01-08' })],
  });

  expect(await screen.findByRole('button', { name: 'Overdue' })).toHaveTextContent(/Proposal/);
});

it('starts a portfolio packet with the transcript, the resume and case totals', async () => {
  const transcript = buildCredential({ category: 'transcript', title: 'Official transcript' });
  const { server } = await renderTraineeTab('Progress', {
    '/credentials': [transcript, buildCredential({ category: 'immunization', title: 'MMR' })],
  });

  await pressControl('Start a portfolio packet');
  await screen.findByLabelText('Packet name');
  await pressControl('Save packet');

  await waitFor(() =>
    expect(server.listRecords('/packets')).toMatchObject([
      { credentialIds: [transcript.id], sections: ['summary', 'work_history', 'education', 'case_totals'] },
    ]),
  );
});

it('keeps a trainee’s transcripts, evaluations and certifications together in the Wallet', async () => {
  const categories = ['transcript', 'evaluation', 'certification'] as const;

  await renderTraineeTab('Wallet', { '/credentials': categories.map((category) => buildCredential({ category })) });

  expect(await screen.findByRole('heading', { name: 'Portfolio' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /Transcripts|Evaluations|Certifications/ })).toBeNull();
});
