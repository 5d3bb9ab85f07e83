const BADGES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  fulfilled: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
};

/** Returns the Badge props of a redemption's `state`. */
export function describeRedemptionState(state, t) {
  return { ...BADGES[state], label: t(`rewards:redemptions.states.${state}`) };
}
