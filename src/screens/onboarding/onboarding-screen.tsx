import { useState, type ReactNode } from 'react';

import { getDeliveryState } from '../../domain/notifications/notification-status';
import {
  useRequestExactAlarmPermission,
  useRequestNotificationPermission,
} from '../../query-hooks/notifications';
import { useCompleteOnboarding } from '../../query-hooks/onboarding';
import { LockScreenIllustration } from './lock-screen-illustration';
import { OnboardingStep } from './onboarding-step';

export function OnboardingScreen(): ReactNode {
  const [isExactAlarmStep, setIsExactAlarmStep] = useState(false);
  const completeOnboarding = useCompleteOnboarding();
  const exactAlarmRequest = useRequestExactAlarmPermission(completeOnboarding);
  const notificationRequest = useRequestNotificationPermission((status) => {
    if (getDeliveryState(status) === 'INEXACT') setIsExactAlarmStep(true);
    else completeOnboarding();
  });

  if (isExactAlarmStep) {
    return (
      <OnboardingStep
        key="exact-alarm"
        illustration={
          <LockScreenIllustration
            caption="Right on time"
            icon="alarm-check"
            title="Alarms & reminders"
            body="Allow setting alarms and reminders"
            hasSwitch
          />
        }
        title="One more switch for alerts on time"
        message="Without exact timing, Android can hold an alert back for an hour or more."
        points={[
          { icon: 'numeric-1-circle-outline', text: 'Tap the button below' },
          { icon: 'numeric-2-circle-outline', text: 'Turn on the switch for this app' },
          { icon: 'numeric-3-circle-outline', text: 'Press Back to return here' },
        ]}
        requestLabel="Turn on exact timing"
        request={exactAlarmRequest}
        onSkip={completeOnboarding}
      />
    );
  }

  return (
    <OnboardingStep
      key="notifications"
      illustration={
        <LockScreenIllustration
          caption="Wednesday, 20 January"
          icon="calendar-check-outline"
          title="2 returns due today"
          body={'GSTR-3B – Kaveri Medicals,\nGSTR-3B – Deccan Auto Parts'}
        />
      }
      title={'One alert, on the morning it\u00a0matters'}
      message="Allow notifications to get a single message at 9:00 am on days a GST return is due."
      points={[
        { icon: 'wifi-off', text: 'Works without internet' },
        { icon: 'account-off-outline', text: 'No login or sign-up' },
        { icon: 'shield-lock-outline', text: 'Your data stays on this phone' },
      ]}
      requestLabel="Allow notifications"
      request={notificationRequest}
      onSkip={completeOnboarding}
    />
  );
}
