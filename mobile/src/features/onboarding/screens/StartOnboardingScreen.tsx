import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import type { OnboardingPlan } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { useToast } from '@/components/feedback/ToastProvider';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import type { ScreenProps } from '@/config/routes';
import { memberIdsSchema } from '@/features/messages/messageRules';
import { MemberSelectionForm } from '@/features/organization/components/MemberSelectionForm';
import { describeDelivery } from '@/features/requests/requestRules';

import { NoPlans } from '../components/NoPlans';
import { useOnboardingPlans } from '../hooks/useOnboardingPlans';
import { useStartOnboardings } from '../hooks/useOnboardings';
import { toPlanOption } from '../onboardingRules';

const TITLE = 'Start onboarding';

const onboardingSchema = z.object({
  planId: z.string().min(1, 'Choose a plan.'),
  dueOn: z.string(),
  memberIds: memberIdsSchema,
});

export function StartOnboardingScreen({ route }: ScreenProps<'StartOnboarding'>): ReactNode {
  const header = <Header isModal title={TITLE} />;
  return (
    <LoadedContent query={useOnboardingPlans()} fallbackHeader={header}>
      {(plans) =>
        plans.length > 0 ? (
          <OnboardingForm plans={plans} {...route.params} />
        ) : (
          <Screen header={header}>
            <ScrollBody>
              <NoPlans />
            </ScrollBody>
          </Screen>
        )
      }
    </LoadedContent>
  );
}

interface OnboardingFormProps {
  plans: OnboardingPlan[];
  planId?: string;
  memberIds?: string[];
}

function OnboardingForm({ plans, planId = '', memberIds = [] }: OnboardingFormProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const startOnboardings = useStartOnboardings();
  const form = useZodForm(onboardingSchema, {
    planId: plans.length === 1 ? plans[0]?.id : planId,
    dueOn: '',
    memberIds,
  });

  async function submitOnboarding(values: z.infer<typeof onboardingSchema>): Promise<void> {
    const { onboardingIds } = await startOnboardings({ ...values, dueOn: values.dueOn || undefined });
    showToast(describeDelivery(onboardingIds.length, values.memberIds.length));
    navigation.goBack();
  }

  return (
    <MemberSelectionForm
      title={TITLE}
      form={form}
      submitLabel="Send plan"
      onSubmit={submitOnboarding}
      name="memberIds"
      includesInvited
    >
      <SelectField form={form} name="planId" label="Plan" options={plans.map(toPlanOption)} />
      <DateField form={form} name="dueOn" label="Due date (optional)" isOptional />
      <Banner
        tone="primary"
        icon="person-add"
        message="Someone new? Attach the plan to their invitation."
        action={{
          label: 'Invite',
          onPress: () => navigation.navigate('InviteMembers', { planId: form.getValues('planId') }),
        }}
      />
    </MemberSelectionForm>
  );
}
