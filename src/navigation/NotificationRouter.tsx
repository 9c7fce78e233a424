import { StackActions, useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import type { NotificationPayload, NotificationResponse } from '../types/notification';

/** Opens the screen of a tapped notification, and applies its Done and Snooze buttons. */
export function NotificationRouter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notificationResponses } = useServices();
  const { runAction, offerUndo } = useFeedback();

  useEffect(() => {
    function openScreen(payload: NotificationPayload) {
      if (payload.type === 'briefing') navigation.navigate('Briefing');
      if (!('memoryId' in payload)) return;
      const parameters = { id: payload.memoryId };
      if (isDeepEqual(navigation.getState()?.routes.at(-1)?.params, parameters)) return;
      // `navigate` would reuse another memory's screen, together with any dialog open on it.
      navigation.dispatch(StackActions.push('MemoryDetail', parameters));
    }

    async function handleResponse(response: NotificationResponse) {
      const { action, request } = response;
      if (action === 'open') return openScreen(request.payload);
      const applied = await notificationResponses.applyButton(response);
      if (applied) {
        offerUndo(t(`reminders.feedback.${action}`, { label: applied.label }), applied.undo);
      }
    }

    return notificationResponses.subscribe((response) => runAction(() => handleResponse(response)));
  }, [navigation, notificationResponses, offerUndo, runAction, t]);

  return null;
}
