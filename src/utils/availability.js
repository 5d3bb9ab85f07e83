/** Returns the Badge props that state whether `title` can be borrowed now. */
export function describeAvailability(title, t) {
  if (title.unlimitedCopies) {
    return {
      tone: 'success',
      icon: 'infinity',
      label: t('common:availability.unlimited'),
    };
  }
  if (title.copiesAvailable > 0) {
    return {
      tone: 'success',
      icon: 'check-circle',
      label: t('common:availability.available', {
        available: title.copiesAvailable,
        total: title.copiesTotal,
      }),
    };
  }
  return {
    tone: 'warning',
    icon: 'account-clock',
    label: t('common:availability.queue', { count: title.queueLength }),
  };
}
