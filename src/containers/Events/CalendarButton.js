import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useConfirm } from '../../components/useConfirm';
import { useServices } from '../../ServicesContext';
import { describeEventVenue } from '../../utils/eventDetails';

function CalendarButton({ event }) {
  const { t } = useTranslation('events');
  const { calendar, links } = useServices();
  const confirm = useConfirm();
  const [result, setResult] = useState(null);
  const isAdded = result === 'added';
  useAnnouncement(isAdded && t('calendar.added'));

  async function addToCalendar() {
    const addResult = await calendar.addEvent({
      title: event.title,
      notes: event.body,
      location: describeEventVenue(event, t).label,
      startsAt: event.startsAt,
      endsAt: event.endsAt,
    });
    setResult(addResult);

    if (addResult === 'denied') {
      confirm({
        title: t('calendar.denied.title'),
        message: t('calendar.denied.message'),
        confirmLabel: t('calendar.denied.confirm'),
        onConfirm: () => links.openAppSettings(),
      });
    }
  }

  return (
    <>
      {result === 'no_calendar' && <Notice message={t('calendar.missing')} />}
      <Button
        icon={isAdded ? 'calendar-check' : 'calendar-plus'}
        label={isAdded ? t('calendar.added') : t('calendar.add')}
        isDisabled={isAdded}
        onPress={addToCalendar}
      />
    </>
  );
}

export default CalendarButton;
